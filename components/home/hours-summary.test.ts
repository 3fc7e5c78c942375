import {
  buildBoat,
  buildEngine,
  buildOtherBoat,
  TODAY,
} from '../../__tests__/support/record-builders';
import {createFormatters} from '../../models/formatters';
import type {EngineStatus} from '../../store/engines/engine-status-selectors';
import {createI18n} from '../../translations';
import {formatHoursSummary} from './hours-summary';

const formatters = createFormatters({
  formatTag: 'en-GB',
  uses24HourClock: true,
});
const {t} = createI18n('en', formatters);
const ONE_BOAT = {isOneBoatShown: true, today: TODAY, t, formatters};
const ALL_BOATS = {...ONE_BOAT, isOneBoatShown: false};
const seaLark = buildBoat();

function buildStatus(overrides: Partial<EngineStatus> = {}) {
  return {
    boat: seaLark,
    engine: buildEngine(),
    hours: 100,
    lastReadingDate: TODAY,
    ...overrides,
  };
}

const twins = [
  buildStatus({engine: buildEngine({position: 'Port'}), hours: 510.2}),
  buildStatus({
    engine: buildEngine({position: 'Starboard'}),
    hours: 498.7,
    lastReadingDate: '2027-06-04',
  }),
];

describe('formatHoursSummary', () => {
  it("shows a single engine's hours without a label", () => {
    expect(formatHoursSummary([buildStatus()], ONE_BOAT).lines).toEqual([
      {figure: '100.0\u00a0h'},
    ]);
  });

  it('labels twin engines by position', () => {
    expect(formatHoursSummary(twins, ONE_BOAT).lines).toEqual([
      {figure: '510.2\u00a0h', label: 'Port'},
      {figure: '498.7\u00a0h', label: 'Starboard'},
    ]);
  });

  it('labels the single engines of several boats by boat', () => {
    const statuses = [buildStatus({boat: buildOtherBoat()}), buildStatus()];

    expect(formatHoursSummary(statuses, ALL_BOATS).lines).toMatchObject([
      {label: 'Kittiwake'},
      {label: 'Sea Lark'},
    ]);
  });

  it('counts engines that a boat name does not identify', () => {
    const statuses = [...twins, buildStatus({boat: buildOtherBoat()})];

    expect(formatHoursSummary(statuses, ALL_BOATS)).toEqual({
      lines: [{figure: '3 engines'}],
      caption: 'On 2 boats',
    });
  });

  it("counts a fleet's engines", () => {
    const statuses = Array.from({length: 25}, () =>
      buildStatus({boat: buildOtherBoat()}),
    );

    expect(formatHoursSummary(statuses, ALL_BOATS).lines).toEqual([
      {figure: '25 engines'},
    ]);
  });

  it('gives the age of the oldest listed reading', () => {
    expect(formatHoursSummary(twins, ONE_BOAT).caption).toBe(
      'Read 10 days ago',
    );
  });

  it.each([
    ['2027-06-15', 'Read today'],
    ['2027-06-14', 'Read today'],
    ['2027-06-13', 'Read yesterday'],
  ])(
    'describes a reading of %s as "%s"',
    (lastReadingDate, expectedCaption) => {
      expect(
        formatHoursSummary([buildStatus({lastReadingDate})], ONE_BOAT).caption,
      ).toBe(expectedCaption);
    },
  );
});
