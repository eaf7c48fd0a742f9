import { bisectLeft, bisectRight } from 'd3-array';

// Inside the engine an unknown number is NaN, so that it propagates through arithmetic and fails
// every comparison. Results use null.

/** Adding zero turns a negative zero into zero, as a JSON round trip would. */
export function roundTo(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  return Math.round(value * scale) / scale + 0;
}

export function toNullable(value: number): number | null {
  return Number.isFinite(value) ? value : null;
}

export function requirePositive(value: number): number {
  return value > 0 ? value : NaN;
}

/** 100 × (count below + half the count equal) / count. `sortedValues` is ascending. */
export function computePercentile(sortedValues: ArrayLike<number>, value: number): number {
  if (sortedValues.length === 0) return 50;
  const belowCount = bisectLeft(sortedValues, value);
  const atOrBelowCount =
    sortedValues[belowCount] === value ? bisectRight(sortedValues, value, belowCount) : belowCount;
  return (50 * (belowCount + atOrBelowCount)) / sortedValues.length;
}

/** The finite values, ascending. */
export function sortKnownValues(values: (number | undefined)[]): Float64Array {
  return Float64Array.from(values.filter((value) => Number.isFinite(value))).sort();
}
