import {
  buildEngine,
  buildReading,
  buildReminder,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {generateId} from '../../dev/fakes/generate-id';
import {getManualReading} from './engine-hours';
import {
  addMeterReplacement,
  convertDueHours,
  removeLatestMeterReplacement,
} from './meter-replacement';

const FIELDS = {date: '2027-06-05', oldMeterHours: 900, newMeterHours: 0};
const FIRST_REPLACEMENT = {date: '2026-01-01', offsetHours: 500};

function buildDatedReading(date: string, hours: number) {
  return getManualReading(buildReading({date, hours}));
}

describe('addMeterReplacement', () => {
  it("subtracts the new meter's first value from the offset", () => {
    const {engine} = addMeterReplacement(buildEngine(), [], {
      ...FIELDS,
      newMeterHours: 0.3,
    });

    expect(engine.meterReplacements).toEqual([
      {date: '2027-06-05', offsetHours: 899.7},
    ]);
  });

  it('adds to the offset of the previous replacement', () => {
    const previousEngine = buildEngine({
      meterReplacements: [FIRST_REPLACEMENT],
    });

    const {engine} = addMeterReplacement(previousEngine, [], FIELDS);

    expect(engine.meterReplacements[1]?.offsetHours).toBe(1400);
  });

  it('converts a later reading that came from the new meter', () => {
    const readings = [buildDatedReading('2027-06-10', 30)];

    const {convertedReadings} = addMeterReplacement(
      buildEngine(),
      readings,
      FIELDS,
    );

    expect(convertedReadings).toMatchObject([{hours: 930}]);
  });

  it.each([
    ['an earlier reading', '2027-06-04', 890],
    ['a reading of the same date', '2027-06-05', 895],
    ['a later reading that was entered as lifetime hours', '2027-06-10', 930],
  ])('does not convert %s', (_name, date, hours) => {
    const readings = [buildDatedReading(date, hours)];

    expect(
      addMeterReplacement(buildEngine(), readings, FIELDS).convertedReadings,
    ).toEqual([]);
  });
});

describe('removeLatestMeterReplacement', () => {
  const engine = buildEngine({
    meterReplacements: [
      FIRST_REPLACEMENT,
      {date: '2027-06-05', offsetHours: 1400},
    ],
  });

  it('keeps earlier replacements', () => {
    expect(
      removeLatestMeterReplacement(engine, []).engine.meterReplacements,
    ).toEqual([FIRST_REPLACEMENT]);
  });

  it('converts later readings to the previous offset', () => {
    const readings = [
      buildDatedReading('2027-06-01', 1390),
      buildDatedReading('2027-06-10', 1430),
    ];

    expect(
      removeLatestMeterReplacement(engine, readings).convertedReadings,
    ).toMatchObject([{date: '2027-06-10', hours: 530}]);
  });
});

describe('convertDueHours', () => {
  const reading = buildDatedReading('2027-06-10', 30);

  it.each([
    ['counts from the old meter', ENGINE_ID, 800],
    ['belongs to another engine', generateId(), 130],
  ])('skips a reminder that %s', (_name, engineId, dueHours) => {
    const reminder = buildReminder({engineId, dueHours, repeatHours: 100});

    expect(
      convertDueHours([reminder], [reading], [{...reading, hours: 930}]),
    ).toEqual([]);
  });
});
