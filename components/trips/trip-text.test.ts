import {createFormatters} from '../../models/formatters';
import {createI18n} from '../../translations';
import {formatCoordinates, formatDuration} from './trip-text';

const formatters = createFormatters({
  formatTag: 'en-GB',
  uses24HourClock: true,
});
const {t} = createI18n('en', formatters);

describe('formatDuration', () => {
  it.each([
    [45, '45 min'],
    [365, '6 h 05 min'],
    [3090, '2 d 3 h'],
  ])('formats %d minutes as %s', (minutes, expected) => {
    expect(formatDuration(minutes, t)).toBe(expected);
  });
});

describe('formatCoordinates', () => {
  it('shows degrees and decimal minutes with the hemisphere', () => {
    expect(
      formatCoordinates({latitude: -36.05, longitude: -1.5301}, t, formatters),
    ).toBe('36°03.000′ S, 1°31.806′ W');
  });

  it('carries minutes that round to 60 into the degrees', () => {
    expect(
      formatCoordinates({latitude: 53.9999999, longitude: 0}, t, formatters),
    ).toBe('54°00.000′ N, 0°00.000′ E');
  });
});
