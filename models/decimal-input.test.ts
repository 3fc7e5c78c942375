import {parseDecimalInput} from './decimal-input';

describe('parseDecimalInput', () => {
  it.each([
    ['en-US', '12,50', 12.5],
    ['en-US', '1,250', 1250],
    ['en-US', '1.250', 1.25],
    ['en-US', '0,250', 0.25],
    ['en-US', '1,234,567.8', 1234567.8],
    ['en-US', '1.234.567', 1234567],
    ['en-US', '.5', 0.5],
    ['en-US', '12.', 12],
    ['en-US', ' -3,5 ', -3.5],
    ['en-IN', '1,50,000.25', 150000.25],
    ['de-DE', '1.250,00', 1250],
    ['de-DE', '1.250', 1250],
    ['de-DE', '89.90', 89.9],
    ['de-DE', '1,250', 1.25],
    ['de-CH', '1’250.50', 1250.5],
    ['es-ES', '1.250', 1250],
    ['fr-FR', '1 200,00', 1200],
    ['fr-FR', '1\u202f200,50', 1200.5],
  ])('in %s reads "%s" as %d', (locale, text, expected) => {
    expect(parseDecimalInput(text, locale)).toBe(expected);
  });

  it.each([
    '',
    ' ',
    '.',
    '-',
    '12abc',
    '1e3',
    '1,2,3',
    '12 34',
    '1,23.5',
    '1.000,000.5',
    '1.5 0',
  ])('refuses "%s"', text => {
    expect(parseDecimalInput(text, 'en-US')).toBeNull();
  });
});
