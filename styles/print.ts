import {LIGHT_COLORS as colors} from './colors';

const FONT_FAMILY =
  "-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif";

const TEXT_STYLES = `
  * { box-sizing: border-box; margin: 0; }
  body {
    font: 9.5pt/1.35 ${FONT_FAMILY};
    color: ${colors.text};
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  strong { font-weight: 600; }
  h1 { margin-top: 6mm; font-size: 26pt; line-height: 1.15; }
  h2 { margin: 8mm 0 2mm; font-size: 14pt; color: ${colors.brand}; break-after: avoid; }
  p, .details { color: ${colors.textMuted}; }
  .details, .notes, .source { font-size: 8.5pt; }
  .details span + span::before { content: ' · '; }
  .notes { white-space: pre-wrap; }
  .notice { margin-bottom: 4mm; padding: 3mm 4mm; border-radius: 2mm; background: ${colors.background}; }
  .source { margin-top: 5mm; break-before: avoid; }
`;

const OVERVIEW_STYLES = `
  .masthead {
    display: flex;
    align-items: center;
    gap: 3mm;
    padding: 4mm 5mm;
    border-radius: 4mm 4mm 0 0;
    background: ${colors.brand};
    color: ${colors.onBrand};
  }
  .masthead svg { width: 7mm; height: 7mm; }
  .masthead strong { flex: 1; font-size: 14pt; }
  .cover { display: block; width: 100%; height: 92mm; border-radius: 0 0 4mm 4mm; object-fit: cover; }
  header > .details { margin-top: 1mm; font-size: 12pt; }
  dl { display: flex; margin-top: 4mm; padding: 3mm 0 3mm 4mm; border: 0.75pt solid ${colors.border}; border-radius: 3mm; }
  dl > div { flex: 0 1 25%; padding-right: 3mm; }
  dt { font-size: 8.5pt; font-weight: 600; color: ${colors.accent}; }
  dd { font-size: 10.5pt; }
  .summary { border-color: transparent; background: ${colors.background}; }
  .summary dd { font-size: 13pt; font-weight: 700; }
`;

// Each record is one `tbody`, so that its notes row stays with it.
const TABLE_STYLES = `
  table { width: 100%; border-spacing: 0; font-variant-numeric: tabular-nums; }
  table + table { margin-top: 5mm; }
  thead { break-inside: avoid; break-after: avoid; }
  tbody, tr:first-child { break-inside: avoid; }
  tbody.breakable { break-inside: auto; }
  tr + tr { break-before: avoid; }
  th, td { padding: 1.8mm 2mm; text-align: left; vertical-align: top; }
  tr + tr td { padding-top: 0; }
  tr:not(:last-child) td { padding-bottom: 0.8mm; }
  tr:last-child td { border-bottom: 0.5pt solid ${colors.border}; }
  th { border-bottom: 1pt solid ${colors.brand}; font-size: 8.5pt; font-weight: 600; color: ${colors.accent}; }
  th.year { border: 0; border-radius: 2mm; background: ${colors.accentContainer}; font-size: 12pt; color: ${colors.brand}; }
  th.year span { margin-left: 2mm; font-size: 8.5pt; font-weight: 400; }
  .short, .number { width: 26mm; white-space: nowrap; }
  .number { text-align: right; }
  .serial { width: 34mm; }
  .total { break-before: avoid; font-weight: 700; }
  .breakable + .total { break-before: auto; }
  .total tr:last-child td { border: 0; text-align: right; }
  .badge { padding: 0.7mm 2.4mm; border-radius: 3mm; font-size: 8.5pt; font-weight: 600; }
  .overdue { background: ${colors.errorContainer}; color: ${colors.error}; }
  .due { background: ${colors.warningContainer}; color: ${colors.warning}; }
  .upcoming { background: ${colors.accentContainer}; color: ${colors.accent}; }
`;

// Four figures fit a page of either paper size.
const APPENDIX_STYLES = `
  .appendix { break-before: page; orphans: 1; widows: 1; }
  .appendix h2 { margin-top: 0; }
  figure { display: inline-block; width: 48.5%; margin-bottom: 4mm; vertical-align: top; break-inside: avoid; }
  figure:nth-of-type(odd) { margin-right: 2.9%; }
  figure img {
    display: block;
    width: 100%;
    height: 104mm;
    margin-bottom: 1.5mm;
    padding: 1mm;
    border-radius: 2mm;
    background: ${colors.background};
    object-fit: contain;
  }
`;

/** Builds the style sheet of a printed document. `footerContent` is a quoted CSS string. */
export function buildPrintStyles(footerContent: string): string {
  const footerStyle = `font: 8pt ${FONT_FAMILY}; color: ${colors.textMuted};`;
  const pageStyles = `
    @page {
      margin: 15mm;
      @bottom-left { content: ${footerContent}; ${footerStyle} }
      @bottom-right { content: counter(page) ' / ' counter(pages); ${footerStyle} }
    }
  `;
  return [
    pageStyles,
    TEXT_STYLES,
    OVERVIEW_STYLES,
    TABLE_STYLES,
    APPENDIX_STYLES,
  ].join('');
}
