/** Scales `values` so that the largest is `maxHeight`, and none is below `minHeight`. */
export function getBarHeights(
  values: readonly number[],
  minHeight: number,
  maxHeight: number,
): number[] {
  const maxValue = Math.max(1, ...values);
  return values.map(value =>
    Math.max(minHeight, (value / maxValue) * maxHeight),
  );
}
