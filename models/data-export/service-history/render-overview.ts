import {formatLength} from '../../boats/boat-length';
import {getMakeAndModel} from '../../engines/engine-text';
import {html, type Html, type HtmlValue} from './html';
import {renderIllustration, renderLogo} from './render-artwork';
import {renderCostTotals, renderDetails} from './render-parts';
import type {Report} from './report';

export function renderOverview(report: Report): Html {
  const {boat, coverDataUri, today, formatters, t} = report;
  const date = formatters.formatDate(today);
  const cover = coverDataUri
    ? html`<img class="cover" src="${coverDataUri}" alt="" />`
    : renderIllustration();
  return html`<header>
    <div class="masthead">
      ${renderLogo()}
      <strong>${t('dataExport.serviceHistory.title')}</strong>
      <span>${t('dataExport.report.date', {date})}</span>
    </div>
    ${cover}
    <h1>${boat.name}</h1>
    ${renderDetails(getMakeAndModel(boat), boat.year)}
    ${renderParticulars(report)} ${renderSummary(report)}
  </header>`;
}

function renderParticulars({
  boat,
  settings,
  formatters,
  t,
}: Report): Html | null {
  const length =
    boat.lengthM !== null &&
    formatLength(boat.lengthM, settings.lengthUnit, t, formatters);
  const fields = [
    renderField(t('boats.fields.registrationNo'), boat.registrationNo),
    renderField(t('boats.fields.hullId'), boat.hullId),
    renderField(t('boats.fields.length'), length),
    renderField(t('boats.fields.homePort'), boat.homePort),
  ];
  return fields.some(Boolean) ? html`<dl>${fields}</dl>` : null;
}

function renderSummary(report: Report): Html | null {
  const {services, options, t} = report;
  const {formatDate, formatNumber} = report.formatters;
  const firstService = services.at(-1);
  const lastService = services.at(0);
  if (!firstService || !lastService) {
    return null;
  }
  const totals = options.includesCosts
    ? renderCostTotals(services, report)
    : [];
  return html`<dl class="summary">
    ${renderField(t('dataExport.report.serviceCount'), formatNumber(services.length))}
    ${renderField(t('dataExport.report.firstService'), formatDate(firstService.date))}
    ${renderField(t('dataExport.report.lastService'), formatDate(lastService.date))}
    ${totals.length > 0 && renderField(t('dataExport.report.totalCost'), totals)}
  </dl>`;
}

function renderField(label: string, value: HtmlValue): Html | null {
  return value
    ? html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`
    : null;
}
