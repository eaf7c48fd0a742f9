/** Integer totals; both bounds are inclusive. */
export interface ScoreRange {
  minimum: number;
  maximum: number;
}

export type RangeBound = keyof ScoreRange;

export const FULL_SCORE_RANGE: ScoreRange = { minimum: 0, maximum: 100 };

function clampValue(value: number, { minimum, maximum }: ScoreRange): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function isInRange(total: number, { minimum, maximum }: ScoreRange): boolean {
  return total >= minimum && total <= maximum;
}

/**
 * Moves `bound` toward `value` and leaves the other bound alone. `range` must already be at least
 * `minimumWidth` wide. `isLimited` is true when that width stopped the move.
 */
export function clampRange(
  range: ScoreRange,
  bound: RangeBound,
  value: number,
  minimumWidth: number,
): { range: ScoreRange; isLimited: boolean } {
  const requestedValue = clampValue(Math.round(value), FULL_SCORE_RANGE);
  const allowedValue =
    bound === 'minimum'
      ? Math.min(requestedValue, range.maximum - minimumWidth)
      : Math.max(requestedValue, range.minimum + minimumWidth);
  return { range: { ...range, [bound]: allowedValue }, isLimited: allowedValue !== requestedValue };
}

/** Widens a range around its centre. Returns `range` itself when it is already wide enough. */
export function widenRange(range: ScoreRange, minimumWidth: number): ScoreRange {
  if (range.maximum - range.minimum >= minimumWidth) return range;
  const minimum = clampValue(Math.ceil((range.minimum + range.maximum - minimumWidth) / 2), {
    minimum: FULL_SCORE_RANGE.minimum,
    maximum: FULL_SCORE_RANGE.maximum - minimumWidth,
  });
  return { minimum, maximum: minimum + minimumWidth };
}
