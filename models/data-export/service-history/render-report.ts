import {buildPrintStyles} from '../../../styles/print';
import {html, Html, quoteCssString} from './html';
import {renderEngines} from './render-engines';
import {renderOverview} from './render-overview';
import {renderReceipts} from './render-receipts';
import {renderReminders} from './render-reminders';
import {renderServices} from './render-services';
import type {Report} from './report';

/** Renders the service history as an HTML document that loads nothing. */
export function renderReport(report: Report): string {
  const {boat, today, language, formatters, t} = report;
  const title = t('dataExport.report.footer', {
    name: boat.name,
    date: formatters.formatDate(today),
  });
  const styles = new Html(buildPrintStyles(quoteCssString(title)));
  const sections = [
    renderOverview(report),
    renderEngines(report),
    renderServices(report),
    renderReminders(report),
    html`<p class="source">${t('dataExport.report.source')}</p>`,
    renderReceipts(report),
  ];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          ${styles}
        </style>
      </head>
      <body>
        ${sections}
      </body>
    </html>`.markup;
}
