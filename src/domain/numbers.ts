/** Rounds half up. 12 significant digits remove the binary error of `0.7 * 1.5`, which gives 1.1. */
export function roundHalfUp(value: number, decimalCount = 0): number {
  const factor = 10 ** decimalCount;
  return Math.round(Number((value * factor).toPrecision(12))) / factor;
}

export const formatDecimal = (value: number, decimalCount = 0) =>
  roundHalfUp(value, decimalCount).toFixed(decimalCount);

export const getSum = (values: readonly number[]) => values.reduce((sum, value) => sum + value, 0);

export const getMean = (values: readonly number[]) =>
  values.length === 0 ? undefined : getSum(values) / values.length;
