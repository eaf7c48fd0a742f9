import { bisectRight } from 'd3-array';

// Inside the engine an unknown number is NaN, so that it propagates through arithmetic and fails
// every comparison. Results use null.

export const NEUTRAL_PERCENTILE = 50;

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

/** A binary search. d3's calls a generic comparator, which is measurably slower here. */
export function countBelow(sortedValues: Float64Array, value: number): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sortedValues[middle] ?? value) < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** 100 × (count below + half the count equal) / count. `sortedValues` is ascending. */
export function computePercentile(sortedValues: Float64Array, value: number): number {
  if (sortedValues.length === 0) return NEUTRAL_PERCENTILE;
  const belowCount = countBelow(sortedValues, value);
  const atOrBelowCount =
    sortedValues[belowCount] === value ? bisectRight(sortedValues, value, belowCount) : belowCount;
  return (50 * (belowCount + atOrBelowCount)) / sortedValues.length;
}

/** The finite values, ascending. */
export function sortKnownValues(values: number[]): Float64Array {
  return new Float64Array(values.filter(Number.isFinite)).sort();
}
