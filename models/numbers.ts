export function roundToDigits(
  value: number,
  fractionDigitCount: number,
): number {
  const scale = 10 ** fractionDigitCount;
  return Math.round(value * scale) / scale;
}

export function clampValue(
  value: number,
  minimum: number,
  maximum: number,
): number {
  return Math.min(Math.max(value, minimum), maximum);
}
