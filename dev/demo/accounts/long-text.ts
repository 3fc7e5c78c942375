import {
  MAX_BOAT_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../../models/records';
import type {AccountBuilder} from '../account-builder';
import type {SampleContent} from '../files/sample-content';
import {buildPage} from './demo-rows';

const MAX_FILE_NAME_LENGTH = 255;
const LARGE_AMOUNT_CENTS = 987_654_321;
const PDF: SampleContent = {
  kind: 'pdf',
  pages: [
    buildPage('Fjord Marine Service', 'Invoice', {Total: '9,876,543.21'}),
  ],
};

function repeatText(text: string, length = MAX_TITLE_LENGTH): string {
  return `${''.padEnd(length - 1, `${text} `)}.`;
}

/** Adds one boat whose texts all have their maximum length, with large numbers. */
export function addLongTextRecords(builder: AccountBuilder): void {
  const notes = repeatText(
    'Removed, cleaned, pressure-tested and refitted with new seals.',
    MAX_NOTES_LENGTH,
  );
  const portName = repeatText(
    'Llanfairpwllgwyngyllgogerychwyrndrobwll Harbour',
  );
  const {id: boatId} = builder.addBoat({
    name: repeatText(
      'Wandering Albatross of the Southern Ocean',
      MAX_BOAT_NAME_LENGTH,
    ),
    make: repeatText('Vereinigte Hochseeyachtbaugesellschaft'),
    model: repeatText('Expedition Pilothouse Ketch Mark IV'),
    year: 1987,
    hullId: 'DE-VHG'.padEnd(MAX_TITLE_LENGTH, '0123456789'),
    registrationNo: repeatText('SSR 1234567890'),
    lengthM: 123.45,
    homePort: portName,
  });
  const engine = builder.addEngine({
    boatId,
    position: repeatText('Starboard auxiliary in the aft engine room'),
    make: repeatText('Norddeutsche Schiffsdieselmotorenfabrik'),
    model: repeatText('Turbocharged intercooled six-cylinder'),
    serialNo: 'SN'.padEnd(MAX_TITLE_LENGTH, '9876543210'),
    horsepower: 12_500,
    hours: 123_400,
  });
  const task = {
    boatId,
    engineId: engine.id,
    title: repeatText('Overhaul the Seewasserkühlkreislaufwärmetauscher'),
  };
  builder.addReading(engine, -6, 123_410.5);
  builder.addReminder({
    ...task,
    dueDate: builder.getDate(-400),
    dueHours: 110_000,
    repeatMonths: 120,
    repeatHours: 10_000,
  });
  builder.addReminder({...task, dueDate: builder.getDate(45), leadDays: 60});
  builder.addReminder({...task, dueHours: 999_999.9});

  const service = builder.addService({
    ...task,
    date: builder.getDate(-7),
    kind: 'inspection',
    costCents: LARGE_AMOUNT_CENTS,
    engineHours: 123_405.5,
    notes,
  });
  const fileName = `${repeatText('Itemised invoice', MAX_FILE_NAME_LENGTH - 3)}pdf`;
  builder.addAttachment(
    {boatId, ownerType: 'service', ownerId: service.id, fileName},
    PDF,
  );
  builder.addTrip({
    boatId,
    startAt: builder.getDateTime(-5),
    endAt: builder.getDateTime(-2, '23:55'),
    fromName: portName,
    toName: repeatText('Saint-Pierre-et-Miquelon outer anchorage'),
    fuelUsed: 98_765.4,
    fuelCostCents: 12_345_678,
    engineHours: [{engineId: engine.id, hours: 123_456.7}],
    notes,
  });
  for (const currency of ['EUR', 'IDR', 'BAM']) {
    builder.addExpense({
      boatId,
      date: builder.today,
      category: 'equipment',
      amountCents: LARGE_AMOUNT_CENTS,
      currency,
      notes,
    });
  }
  builder.addDocument(
    {
      boatId,
      type: 'insurance',
      title: repeatText('Wassersporthaftpflichtversicherungsbestätigung'),
      issueDate: builder.getDate(-355),
      expiryDate: builder.getDate(10),
    },
    PDF,
  );
}
