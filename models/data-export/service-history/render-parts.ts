import {formatHours, getEngineName} from '../../engines/engine-text';
import {buildServiceHistory} from '../../maintenance/service-history';
import type {ServiceRecord} from '../../records';
import {html, type Html, type HtmlValue} from './html';
import type {Report} from './report';

/** A muted line of the details that are present. The style sheet separates them. */
export function renderDetails(...details: HtmlValue[]): Html {
  const spans = details.filter(Boolean).map(text => html`<span>${text}</span>`);
  return html`<div class="details">${spans}</div>`;
}

/** One line for each currency. */
export function renderCostTotals(
  services: readonly ServiceRecord[],
  {settings, formatters}: Report,
): Html[] {
  return buildServiceHistory(services, settings.currency).costTotals.map(
    ({amountCents, currency}) =>
      html`<div>${formatters.formatMoney(amountCents, currency)}</div>`,
  );
}

export function formatOptionalHours(
  hours: number | null,
  {t, formatters}: Report,
): string | null {
  return hours === null ? null : formatHours(hours, t, formatters);
}

export function findEngineName(
  engineId: string | null,
  {engines, t}: Report,
): string | undefined {
  const engine = engines.find(({id}) => id === engineId);
  return engine && getEngineName(engine, t);
}
