/** Scales `values` so that the largest is `maxLength`, and none is below `minLength`. */
export function getBarLengths(
  values: readonly number[],
  minLength: number,
  maxLength: number,
): number[] {
  const maxValue = Math.max(1, ...values);
  return values.map(value =>
    Math.max(minLength, (value / maxValue) * maxLength),
  );
}
