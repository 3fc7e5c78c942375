export type CoordinateAxis = 'latitude' | 'longitude';

// "O" is missing on purpose: it is east in German and Dutch, and west in the Romance languages.
const AXES = {
  latitude: {maxDegrees: 90, positiveLetter: 'N', negativeLetter: 'S'},
  longitude: {maxDegrees: 180, positiveLetter: 'E', negativeLetter: 'W'},
};

const DECIMAL_DEGREES = /^[+-]?\d+(\.\d+)?(E-\d+)?$/;
const NUMBERS = /\d+(?:\.\d+)?/g;
const ANGLE_PUNCTUATION = /[\s°º'’′"”″+]/g;

/** Parses `-4.15`, `4,15 W`, `54°19.5'N` or `N 54° 19' 30"` as degrees. */
export function parseCoordinateCell(
  text: string,
  axis: CoordinateAxis,
): number | null {
  const normalizedText = text.toUpperCase().replace(',', '.').replace('−', '-');
  const degrees = DECIMAL_DEGREES.test(normalizedText)
    ? Number(normalizedText)
    : parseSexagesimal(normalizedText, axis);
  return degrees !== null && Math.abs(degrees) <= AXES[axis].maxDegrees
    ? degrees
    : null;
}

function parseSexagesimal(text: string, axis: CoordinateAxis): number | null {
  const numbers = (text.match(NUMBERS) ?? []).map(Number);
  const [degrees, minutes = 0, seconds = 0] = numbers;
  const isWellFormed =
    degrees !== undefined &&
    numbers.length <= 3 &&
    numbers.slice(0, -1).every(Number.isInteger) &&
    minutes < 60 &&
    seconds < 60;
  if (!isWellFormed) {
    return null;
  }

  const magnitude = degrees + minutes / 60 + seconds / 3600;
  const sign = text.replace(NUMBERS, '').replace(ANGLE_PUNCTUATION, '');
  if (sign === '' || sign === AXES[axis].positiveLetter) {
    return magnitude;
  }
  return sign === AXES[axis].negativeLetter ||
    (sign === '-' && text.startsWith('-'))
    ? 0 - magnitude
    : null;
}
