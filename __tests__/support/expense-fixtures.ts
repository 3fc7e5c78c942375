import {openTab} from './interactions';
import {
  buildAttachment,
  buildBoat,
  buildExpense,
  buildOtherBoat,
  buildService,
  ENGINE_ID,
} from './record-builders';
import {renderApp} from './render-app';
import type {TestAccountOptions} from './test-account';
import {generateId} from '../../dev/fakes/generate-id';

export const KITTIWAKE = buildOtherBoat();
export const DIESEL = buildExpense({
  notes: 'Diesel',
  date: '2027-06-01',
  amountCents: 18_200,
});
export const BERTH = buildExpense({
  notes: 'Guest berth',
  boatId: KITTIWAKE.id,
  category: 'mooring',
  date: '2027-05-20',
  amountCents: 34_000,
  currency: 'DKK',
});
export const SERVICE = buildService({
  costCents: 24_000,
  expenseId: generateId(),
  engineId: ENGINE_ID,
  engineHours: 120,
});
export const SERVICE_RECORDS = {
  boat: [buildBoat(), KITTIWAKE],
  service: [SERVICE],
  expense: [
    buildExpense({
      id: SERVICE.expenseId!,
      amountCents: 24_000,
      category: 'repair',
      sourceType: 'service',
      sourceId: SERVICE.id,
    }),
  ],
  attachment: [buildAttachment({ownerType: 'service', ownerId: SERVICE.id})],
};

export async function openExpenses(
  records: TestAccountOptions['records'] = {},
) {
  const services = await renderApp({
    records: {boat: [buildBoat()], ...records},
  });
  await openTab('Expenses');
  return services;
}
