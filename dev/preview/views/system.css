/* The parts that the operating system draws on a phone. */
.system-backdrop {
  position: absolute;
  inset: 0;
  background: rgb(0 0 0 / 45%);
}
.system-card {
  display: flex;
  flex-direction: column;
  overflow-y: auto;
  border-radius: 14px;
  background: var(--surface);
  color: var(--text);
}
.system-card button {
  border: 0;
  background: none;
  color: var(--accent);
  font: inherit;
  font-size: 17px;
  cursor: pointer;
}
.system-card > button {
  flex: none;
  min-height: 48px;
  padding: 12px 16px;
}
.system-card > button:not(:first-child) {
  border-top: 1px solid var(--border);
}
.system-card button:active {
  background: var(--border);
}
.system-card button:focus-visible {
  outline: 0;
  background: var(--fill);
}
.system-card .destructive {
  color: var(--destructive);
}
.system-card .emphasized {
  font-weight: 600;
}
.system-card input {
  align-self: center;
  margin-bottom: 12px;
  padding: 8px 12px;
  border: 0;
  border-radius: 8px;
  background: var(--fill);
  color: inherit;
  font: inherit;
  font-size: 17px;
}
.system-heading {
  padding: 18px 16px;
  text-align: center;
  overflow-wrap: anywhere;
}
.system-card h2 {
  margin: 0;
  font-size: 17px;
  font-weight: 600;
}
.system-heading p {
  margin: 4px 0 0;
  font-size: 13px;
  line-height: 18px;
  white-space: pre-line;
}
.system-alert {
  position: relative;
  width: 280px;
  max-height: 90%;
  margin: auto;
}
.system-sheet {
  position: relative;
  display: grid;
  grid-template-rows: minmax(0, 1fr) auto;
  gap: 8px;
  width: min(100% - 16px, 420px);
  max-height: 92%;
  margin: auto auto 12px;
}
.system-calendar {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  place-items: center;
  padding: 12px 8px 4px;
}
.system-calendar h2 {
  grid-column: span 5;
  justify-self: start;
  padding-left: 12px;
}
.system-calendar span {
  padding: 6px 0;
  color: var(--text-muted);
  font-size: 13px;
}
.system-calendar button {
  width: 40px;
  height: 40px;
  padding: 0;
  border-radius: 50%;
}
.system-calendar button:disabled {
  visibility: hidden;
}
.system-calendar [aria-pressed='false'] {
  color: var(--text);
}
.system-calendar button[aria-pressed='true'] {
  background: var(--accent);
  color: var(--surface);
  font-weight: 600;
}
.system-banner {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
}
.system-banner button {
  display: grid;
  gap: 2px;
  width: 100%;
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 6px 24px rgb(0 0 0 / 30%);
  color: var(--text);
  font: inherit;
  text-align: left;
  white-space: pre-line;
  cursor: pointer;
}
.system-banner small {
  color: var(--text-muted);
}
.image-view {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
}
.image-view.cover {
  object-fit: cover;
}
.pdf-view {
  position: absolute;
  inset: 0;
  display: grid;
  grid-auto-rows: max-content;
  align-content: safe center;
  gap: 10px;
  overflow-y: auto;
}
.pdf-view canvas {
  width: 100%;
}
