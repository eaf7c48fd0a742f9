import type { StepResult } from './stockStep';

const MIN_ROW_COUNT_RATIO = 0.97;
const MAX_STALE_SHARE = 0.05;

/** Inputs that parsed but cannot be right. Nothing is stored, so the next invocation asks again. */
export class ValidationError extends Error {
  override readonly name = 'ValidationError';
}

export function assertRowCount(subject: string, rowCount: number, expectedRowCount: number): void {
  if (rowCount < MIN_ROW_COUNT_RATIO * expectedRowCount) {
    throw new ValidationError(`${subject} has ${rowCount} rows; expected ${expectedRowCount}`);
  }
}

/** The steps in which too many stocks have neither today's answer nor a recent one. */
export function findStaleSteps(results: StepResult[]): StepResult[] {
  return results.filter(({ staleCount, stockCount }) => staleCount > MAX_STALE_SHARE * stockCount);
}
