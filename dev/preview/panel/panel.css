.panel {
  position: absolute;
  top: 0;
  left: calc(100% + 40px);
  box-sizing: border-box;
  width: 360px;
  max-height: 100%;
  overflow-y: auto;
  padding: 20px;
  border-radius: 16px;
  background: var(--surface);
  color: var(--text);
  font-size: 14px;
}
.panel h1 {
  margin: 0;
  font-size: 17px;
}
.panel h2 {
  margin: 20px 0 8px;
  color: var(--text-muted);
  font-size: 13px;
  font-weight: 600;
}
.panel p {
  margin: 0 0 8px;
}
.panel label {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 28px;
}
.panel button {
  margin: 0 6px 6px 0;
  padding: 6px 10px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--fill);
  color: inherit;
  font-size: 13px;
  cursor: pointer;
}
.panel summary {
  margin-top: 4px;
  cursor: pointer;
}
.panel li {
  margin-top: 6px;
}
.panel time {
  display: block;
  color: var(--text-muted);
}
.panel .login-code {
  margin-right: 8px;
  font-size: 22px;
  letter-spacing: 2px;
  user-select: all;
}
