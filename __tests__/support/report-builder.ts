import type {Report} from '../../models/data-export/service-history/report';
import {createFormatters} from '../../models/formatters';
import {createI18n} from '../../translations';
import {buildBoat, TODAY} from './record-builders';

const formatters = createFormatters({
  formatTag: 'en-GB',
  uses24HourClock: true,
});
const {t} = createI18n('en', formatters);

/** Builds the service history of a boat without records, with every option on. */
export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    boat: buildBoat(),
    engines: [],
    currentHoursByEngineId: new Map(),
    services: [],
    receipts: [],
    receiptImages: [],
    omittedReceipts: [],
    reminderStatuses: [],
    settings: {fuelUnit: 'L', lengthUnit: 'm', currency: 'EUR'},
    options: {includesNotes: true, includesCosts: true, includesReceipts: true},
    coverDataUri: null,
    today: TODAY,
    language: 'en',
    formatters,
    t,
    ...overrides,
  };
}
