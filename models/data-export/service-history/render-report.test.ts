import {
  buildAttachment,
  buildBoat,
  buildEngine,
  buildReminder,
  buildService,
  ENGINE_ID,
  TODAY,
} from '../../../__tests__/support/record-builders';
import {buildReport} from '../../../__tests__/support/report-builder';
import {getReminderStatus} from '../../maintenance/reminder-state';
import {renderReport} from './render-report';
import type {Report} from './report';

const {options} = buildReport();

function renderText(overrides: Partial<Report>) {
  return renderReport(buildReport(overrides))
    .replace(/<head>.*<\/head>|<[^>]+>/gs, ' ')
    .replace(/\s+/g, ' ');
}

/** Lists the tags of a report in which every text that a user can enter is `text`. */
function listTags(text: string) {
  const service = buildService({title: text, notes: text, engineId: ENGINE_ID});
  const report = buildReport({
    boat: buildBoat({
      name: text,
      make: text,
      model: text,
      hullId: text,
      registrationNo: text,
      homePort: text,
    }),
    engines: [
      buildEngine({position: text, make: text, model: text, serialNo: text}),
    ],
    services: [service],
    receiptImages: [{service, number: 1, dataUri: 'data:,'}],
    reminderStatuses: [
      getReminderStatus(buildReminder({title: text}), TODAY, null),
    ],
  });
  return renderReport(report).match(/<[^>]*>/g);
}

it('never turns a user’s text into markup', () => {
  expect(listTags('"></style></title><b>Lark</b><!--')).toEqual(
    listTags('Lark'),
  );
});

it('shows only the particulars that are set', () => {
  const boat = buildBoat({
    make: 'Dehler',
    year: 2009,
    lengthM: 10.3,
    homePort: 'Kiel',
  });

  expect(renderText({boat})).toContain(
    'Sea Lark Dehler 2009 Length 10.3 m Home port Kiel Services',
  );
});

it('draws the illustration without a cover photo', () => {
  expect(renderReport(buildReport())).toMatch(/<svg\s+class="cover"/);
});

it('notes a replaced hour meter beside the lifetime hours', () => {
  const text = renderText({
    engines: [
      buildEngine({
        meterReplacements: [{date: '2027-04-02', offsetHours: 900}],
      }),
    ],
    currentHoursByEngineId: new Map([
      [ENGINE_ID, {hours: 930, lastReadingDate: TODAY}],
    ]),
  });

  expect(text).toMatch(
    /930\.0 h .*Hour meter replaced on 2 Apr 2027\..* shows 30\.0 h\./,
  );
});

it('groups services by year', () => {
  const services = ['2027-03-01', '2026-12-31', '2026-01-01'].map(date =>
    buildService({date}),
  );

  expect(renderText({services}).match(/\d{4} \d services?/g)).toEqual([
    '2027 1 service',
    '2026 2 services',
  ]);
});

it('says that no service is logged', () => {
  expect(renderText({})).toContain('No services have been logged');
});

it('totals each currency of a year separately', () => {
  const services = [
    buildService({costCents: 64_000, currency: 'DKK'}),
    buildService({costCents: 10}),
    buildService({costCents: 20}),
  ];

  expect(renderText({services})).toContain('Total for 2027 €0.30 DKK 640.00');
});

it('has no amount when costs are off', () => {
  const text = renderText({
    services: [buildService({costCents: 24_000})],
    options: {...options, includesCosts: false},
  });

  expect(text).not.toMatch(/240|€|cost|total/i);
});

it.each([true, false])('follows includesNotes %s', includesNotes => {
  const text = renderText({
    services: [buildService({notes: 'Paid in cash'})],
    options: {...options, includesNotes},
  });

  expect(text.includes('Paid in cash')).toBe(includesNotes);
});

it('keeps the hours of a service whose engine is deleted', () => {
  const service = buildService({engineId: ENGINE_ID, engineHours: 412});

  expect(renderText({services: [service]})).toContain(
    '14 Jun 2027 Water pump Repair 412.0 h',
  );
});

it('lists what is due with its state in words', () => {
  const reminder = buildReminder({dueHours: 150, repeatMonths: 12});

  expect(
    renderText({reminderStatuses: [getReminderStatus(reminder, TODAY, 170)]}),
  ).toContain('Oil change every 12 months 1 Sept 2027 150.0 h Overdue');
});

it('refers from a service to its image, and counts its other receipts', () => {
  const service = buildService();
  const file = buildAttachment({ownerType: 'service', ownerId: service.id});
  const text = renderText({
    services: [service],
    receipts: Array(3).fill({service, file}),
    receiptImages: [{service, number: 7, dataUri: 'data:,'}],
  });

  expect(text).toContain('Water pump Receipt 7 2 receipts on file');
});
