import fc from 'fast-check';
import {parseCsv} from '../../__tests__/support/csv-files';
import {planCsvImport} from '../../__tests__/support/csv-plans';
import {
  buildBoat,
  buildEngine,
  buildExpense,
  buildReminder,
  buildService,
  buildTrip,
} from '../../__tests__/support/record-builders';
import {formatRecordsCsv} from '../csv/format-records';
import {addDays} from '../dates';
import {EXPENSE_CATEGORIES} from '../expenses/categories';
import {LANGUAGES} from '../locale';

const BOAT = buildBoat({name: '=Sea; "Lark"'});
const ENGINES = [
  buildEngine({id: 'port', position: 'Port'}),
  buildEngine({id: 'starboard', position: 'Starboard'}),
];

const formatTag = fc.constantFrom(
  'en-US',
  'en-GB',
  'de-DE',
  'de-CH',
  'es-ES',
  'fr-FR',
  'it-IT',
  'nl-NL',
);
const fuelUnit = fc.constantFrom('L', 'gal');
const fragment = fc.oneof(
  fc.constantFrom(
    '=',
    "'",
    '+',
    '-',
    '@',
    '"',
    ',',
    ';',
    '\t',
    ' ',
    'Ø',
    '🚤',
    '\ufffd',
    'Total',
    'n/a',
    '1,250',
  ),
  fc.string({maxLength: 5}),
);
const joinFragments = unit =>
  fc.array(unit, {maxLength: 8}).map(units => units.join('').trim() || null);
const optionalTitle = joinFragments(fragment);
const title = optionalTitle.filter(text => text !== null);
const notes = joinFragments(fc.oneof(fragment, fc.constant('\n')));
const date = fc.nat(30_000).map(dayCount => addDays('1960-01-01', dayCount));
const cents = fc.oneof(
  fc.nat(500_000),
  fc.integer({min: 0, max: 99_999_999_999_900}),
);
const currency = fc.constantFrom('EUR', 'USD', 'DKK', 'JPY', 'ALL');
const hours = fc.nat(9_999_990).map(tenths => tenths / 10);
const engineId = fc.constantFrom('port', 'starboard');
const generateNumber = (min, max) =>
  fc.oneof(
    fc.double({min, max, noNaN: true}).map(value => value + 0),
    fc.integer({min: min * 1000, max: max * 1000}).map(value => value / 1000),
  );
const generateOptionalFields = fields =>
  fc.oneof(fc.constant({}), fc.record(fields));
const generateRecord = (buildRecord, ...parts) =>
  fc.tuple(...parts).map(fields => buildRecord(Object.assign({}, ...fields)));

const tripTimes = fc
  .tuple(
    date,
    fc.constantFrom('00:00:00', '09:30:00', '23:59:59'),
    fc.constantFrom('+00:00', '-03:30', '+13:45'),
    fc.boolean(),
  )
  .map(([day, time, offset, hasEnd]) => ({
    startAt: `${day}T${time}${offset}`,
    endAt: hasEnd ? `${addDays(day, 2)}T06:15:00+02:00` : null,
  }));

const RECORDS = {
  service: generateRecord(
    buildService,
    fc.record({
      date,
      title,
      notes,
      currency,
      costCents: fc.option(cents),
      kind: fc.constantFrom('routine', 'repair', 'inspection'),
    }),
    generateOptionalFields({engineId, engineHours: fc.option(hours)}),
  ),
  expense: generateRecord(
    buildExpense,
    fc.record({
      date,
      notes,
      currency,
      amountCents: cents.filter(Boolean),
      category: fc.constantFrom(...EXPENSE_CATEGORIES),
    }),
  ),
  trip: generateRecord(
    buildTrip,
    tripTimes,
    fc.record({
      notes,
      currency,
      fromName: title,
      toName: optionalTitle,
      fuelUsed: fc.option(generateNumber(0, 5000)),
      fuelCostCents: fc.option(cents),
      engineHours: fc.uniqueArray(fc.record({engineId, hours}), {
        selector: reading => reading.engineId,
        maxLength: 2,
      }),
    }),
    generateOptionalFields({
      startLat: generateNumber(-90, 90),
      startLng: generateNumber(-180, 180),
    }),
    generateOptionalFields({
      endLat: generateNumber(-90, 90),
      endLng: generateNumber(-180, 180),
    }),
  ),
  reminder: generateRecord(
    buildReminder,
    fc.record({title, leadDays: fc.nat(60), completedDate: fc.option(date)}),
    generateOptionalFields({
      dueDate: date,
      repeatMonths: fc.option(fc.integer({min: 1, max: 600})),
    }),
    generateOptionalFields({
      engineId,
      dueHours: hours,
      repeatHours: fc.option(hours.filter(Boolean)),
    }),
  ).filter(reminder => reminder.dueDate !== null || reminder.dueHours !== null),
};

describe.each(LANGUAGES)('an export in %s', language => {
  it.each(Object.keys(RECORDS))(
    'imports back to equal %s records on a phone with any settings',
    recordType => {
      const settings = fc.record({formatTag, fuelUnit});
      fc.assert(
        fc.property(
          fc.array(RECORDS[recordType], {minLength: 1, maxLength: 4}),
          settings,
          settings,
          (records, exportSettings, importSettings) => {
            const text = formatRecordsCsv(recordType, records, {
              locale: {language, formatTag: exportSettings.formatTag},
              fuelUnit: exportSettings.fuelUnit,
              boatNameById: new Map([[BOAT.id, BOAT.name]]),
              engineNameById: new Map(
                ENGINES.map(engine => [engine.id, engine.position]),
              ),
            });
            const {details} = parseCsv(recordType, text, {
              locale: importSettings.formatTag,
              fuelUnit: importSettings.fuelUnit,
            });
            const plan = planCsvImport(details, {
              boats: [BOAT],
              engines: ENGINES,
            });

            expect(plan.newRows.map(row => row.record)).toEqual(
              records.map(record => ({...record, id: expect.any(String)})),
            );
          },
        ),
        {seed: LANGUAGES.indexOf(language), numRuns: 40},
      );
    },
  );
});
