import fc from 'fast-check';
import {buildEngine} from '../../__tests__/support/record-builders';
import {
  convertFieldToLifetimeHours,
  convertToLifetimeHours,
  convertToMeterHours,
  getMeterOffset,
} from './hour-meter';

const engine = buildEngine({
  meterReplacements: [
    {date: '2026-05-01', offsetHours: 900},
    {date: '2027-05-01', offsetHours: 1000.1},
  ],
});

describe('getMeterOffset', () => {
  it.each([
    ['2026-04-30', 0],
    ['2026-05-01', 900],
    ['2027-06-14', 1000.1],
  ])('on %s returns %d', (date, expectedOffset) => {
    expect(getMeterOffset(engine, date)).toBe(expectedOffset);
  });

  it('returns 0 for a missing engine', () => {
    expect(getMeterOffset(undefined, '2027-06-14')).toBe(0);
  });
});

describe('convertToLifetimeHours', () => {
  it('adds the offset', () => {
    expect(convertToLifetimeHours(30, engine, '2026-06-01')).toBe(930);
  });

  it('rounds the sum to tenths', () => {
    expect(convertToLifetimeHours(0.2, engine, '2027-06-01')).toBe(1000.3);
  });

  it('never returns negative hours', () => {
    const secondHandMeterEngine = buildEngine({
      meterReplacements: [{date: '2026-05-01', offsetHours: -500}],
    });

    expect(
      convertToLifetimeHours(30, secondHandMeterEngine, '2026-06-01'),
    ).toBe(0);
  });
});

describe('convertToMeterHours', () => {
  it('reverses convertToLifetimeHours', () => {
    const property = fc.property(fc.nat(9_999_990), tenths => {
      const lifetimeHours = convertToLifetimeHours(
        tenths / 10,
        engine,
        '2027-06-14',
      );

      expect(convertToMeterHours(lifetimeHours, engine, '2027-06-14')).toBe(
        tenths / 10,
      );
    });

    fc.assert(property, {seed: 1});
  });

  it("keeps an old meter's reading from the day of the replacement", () => {
    expect(convertToMeterHours(895, engine, '2026-05-01')).toBe(895);
  });
});

describe('convertFieldToLifetimeHours', () => {
  const stored = {date: '2026-05-01', hours: 895};

  it('keeps an unedited value', () => {
    expect(convertFieldToLifetimeHours(895, engine, '2026-05-01', stored)).toBe(
      895,
    );
  });

  it('converts an edited value', () => {
    expect(convertFieldToLifetimeHours(2, engine, '2026-05-01', stored)).toBe(
      902,
    );
  });
});
