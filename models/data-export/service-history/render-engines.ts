import {
  formatHours,
  getEngineName,
  getMakeAndModel,
} from '../../engines/engine-text';
import {convertToMeterHours} from '../../engines/hour-meter';
import type {Engine} from '../../records';
import {html, type Html} from './html';
import {renderDetails} from './render-parts';
import type {Report} from './report';

export function renderEngines(report: Report): Html | null {
  const {engines, t} = report;
  if (engines.length === 0) {
    return null;
  }
  return html`<h2>${t('engines.title')}</h2>
    <table>
      <thead>
        <tr>
          <th>${t('dataExport.columns.engine')}</th>
          <th class="serial">${t('engines.fields.serialNo')}</th>
          <th class="short">${t('engines.fields.fuelType')}</th>
          <th class="number">${t('dataExport.report.power')}</th>
          <th class="number">${t('engines.hoursField.label')}</th>
        </tr>
      </thead>
      ${engines.map(engine => renderEngine(engine, report))}
    </table>`;
}

function renderEngine(engine: Engine, report: Report): Html {
  const {currentHoursByEngineId, formatters, t} = report;
  const {horsepower} = engine;
  const current = currentHoursByEngineId.get(engine.id);
  const hours = current?.hours ?? engine.hours;
  const date = formatters.formatDate(
    current?.lastReadingDate ?? engine.hoursDate,
  );
  const meterNote = formatMeterNote(engine, hours, report);
  return html`<tbody>
    <tr>
      <td>
        <strong>${getEngineName(engine, t)}</strong>
        ${renderDetails(engine.position && getMakeAndModel(engine))}
      </td>
      <td>${engine.serialNo}</td>
      <td class="short">${t(`engines.fuelTypes.${engine.fuelType}`)}</td>
      <td class="number">
        ${horsepower !== null && t('engines.horsepower', {horsepower})}
      </td>
      <td class="number">
        <strong>${formatHours(hours, t, formatters)}</strong>
        ${renderDetails(t('dataExport.report.readOn', {date}))}
      </td>
    </tr>
    ${
      meterNote &&
      html`<tr>
        <td class="details" colspan="5">${meterNote}</td>
      </tr>`
    }
  </tbody>`;
}

function formatMeterNote(
  engine: Engine,
  lifetimeHours: number,
  {today, formatters, t}: Report,
): string | null {
  if (engine.meterReplacements.length === 0) {
    return null;
  }
  const meterHours = convertToMeterHours(lifetimeHours, engine, today);
  return [
    ...engine.meterReplacements.map(({date}) =>
      t('dataExport.report.meterReplaced', {date: formatters.formatDate(date)}),
    ),
    t('dataExport.report.presentMeter', {
      hours: formatHours(meterHours, t, formatters),
    }),
  ].join(' ');
}
