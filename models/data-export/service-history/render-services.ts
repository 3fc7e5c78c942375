import {groupByKey} from '../../collections';
import {getIsoYear} from '../../dates';
import type {ServiceRecord} from '../../records';
import {html, type Html} from './html';
import {
  findEngineName,
  formatOptionalHours,
  renderCostTotals,
  renderDetails,
} from './render-parts';
import {listReceiptLabels} from './render-receipts';
import type {Report} from './report';

// A taller row may continue on the next page, where keeping it whole would leave a large gap.
const MAX_UNBROKEN_NOTES_LENGTH = 600;
const MAX_UNBROKEN_NOTES_LINE_COUNT = 12;

interface ServicesContext extends Report {
  receiptLabelsByServiceId: ReadonlyMap<string, string[]>;
}

export function renderServices(report: Report): Html {
  const {services, t} = report;
  const context = {
    ...report,
    receiptLabelsByServiceId: listReceiptLabels(report),
  };
  const tables = Array.from(
    groupByKey(services, ({date}) => getIsoYear(date)),
    ([year, yearServices]) => renderYear(year, yearServices, context),
  );
  return html`<h2>${t('dataExport.names.service')}</h2>
    ${tables.length > 0 ? tables : html`<p>${t('dataExport.report.noServices')}</p>`}`;
}

function renderYear(
  year: string,
  services: ServiceRecord[],
  context: ServicesContext,
): Html {
  const {t} = context;
  const {includesCosts} = context.options;
  const countText = t('maintenance.history.serviceCount', {
    count: services.length,
  });
  return html`<table>
    <thead>
      <tr>
        <th class="year" colspan="${includesCosts ? 5 : 4}">
          ${year} <span>${countText}</span>
        </th>
      </tr>
      <tr>
        <th class="short">${t('common.date')}</th>
        <th>${t('dataExport.report.work')}</th>
        <th class="short">${t('dataExport.report.kind')}</th>
        <th class="number">${t('engines.hoursField.label')}</th>
        ${includesCosts && html`<th class="number">${t('maintenance.serviceForm.cost')}</th>`}
      </tr>
    </thead>
    <tbody>
      ${services.map(service => renderServiceRow(service, context))}
      ${includesCosts && renderTotalRow(year, services, context)}
    </tbody>
  </table>`;
}

function renderServiceRow(
  service: ServiceRecord,
  context: ServicesContext,
): Html {
  const {options, formatters, receiptLabelsByServiceId, t} = context;
  const {costCents, currency} = service;
  const notes = options.includesNotes ? service.notes : null;
  const cost =
    costCents !== null && formatters.formatMoney(costCents, currency);
  return html`<tr class="${isLongText(notes ?? '') && 'breakable'}">
    <td class="short">${formatters.formatDate(service.date)}</td>
    <td>
      <strong>${service.title}</strong>
      ${renderDetails(
        findEngineName(service.engineId, context),
        ...(receiptLabelsByServiceId.get(service.id) ?? []),
      )}
      ${notes && html`<div class="notes">${notes}</div>`}
    </td>
    <td class="short">${t(`maintenance.kinds.${service.kind}`)}</td>
    <td class="number">${formatOptionalHours(service.engineHours, context)}</td>
    ${options.includesCosts && html`<td class="number">${cost}</td>`}
  </tr>`;
}

function isLongText(text: string): boolean {
  return (
    text.length > MAX_UNBROKEN_NOTES_LENGTH ||
    text.split('\n').length > MAX_UNBROKEN_NOTES_LINE_COUNT
  );
}

function renderTotalRow(
  year: string,
  services: ServiceRecord[],
  report: Report,
): Html | null {
  const totals = renderCostTotals(services, report);
  if (totals.length === 0) {
    return null;
  }
  return html`<tr class="total">
    <td colspan="4">${report.t('dataExport.report.yearTotal', {year})}</td>
    <td class="number">${totals}</td>
  </tr>`;
}
