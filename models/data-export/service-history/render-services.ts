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

// Longer notes may continue on the next page, because keeping them whole would leave a large gap.
const MAX_UNBROKEN_NOTES_LENGTH = 1000;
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
        <th class="year" colspan="${countColumns(context)}">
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
    ${services.map(service => renderService(service, context))}
    ${includesCosts && renderTotal(year, services, context)}
  </table>`;
}

function countColumns({options}: Report): number {
  return options.includesCosts ? 5 : 4;
}

function renderService(service: ServiceRecord, context: ServicesContext): Html {
  const {options, formatters, receiptLabelsByServiceId, t} = context;
  const {costCents, currency} = service;
  const notes = options.includesNotes ? service.notes : null;
  const cost =
    costCents !== null && formatters.formatMoney(costCents, currency);
  return html`<tbody class="${isLongText(notes ?? '') && 'breakable'}">
    <tr>
      <td class="short">${formatters.formatDate(service.date)}</td>
      <td>
        <strong>${service.title}</strong>
        ${renderDetails(
          findEngineName(service.engineId, context),
          ...(receiptLabelsByServiceId.get(service.id) ?? []),
        )}
      </td>
      <td class="short">${t(`maintenance.kinds.${service.kind}`)}</td>
      <td class="number">
        ${formatOptionalHours(service.engineHours, context)}
      </td>
      ${options.includesCosts && html`<td class="number">${cost}</td>`}
    </tr>
    ${notes && renderNotesRow(notes, context)}
  </tbody>`;
}

function renderNotesRow(notes: string, report: Report): Html {
  return html`<tr>
    <td></td>
    <td colspan="${countColumns(report) - 1}">
      <div class="notes">${notes}</div>
    </td>
  </tr>`;
}

function isLongText(text: string): boolean {
  return (
    text.length > MAX_UNBROKEN_NOTES_LENGTH ||
    text.split('\n').length > MAX_UNBROKEN_NOTES_LINE_COUNT
  );
}

function renderTotal(
  year: string,
  services: ServiceRecord[],
  report: Report,
): Html | null {
  const totals = renderCostTotals(services, report);
  if (totals.length === 0) {
    return null;
  }
  return html`<tbody class="total">
    <tr>
      <td colspan="4">${report.t('dataExport.report.yearTotal', {year})}</td>
      <td class="number">${totals}</td>
    </tr>
  </tbody>`;
}
