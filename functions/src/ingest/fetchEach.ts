import PQueue from 'p-queue';
import { isFatalSourceError, SourceError } from '../sources/sourceError';
import type { Run } from './run';

/** Enough to keep a host's rate-limited queue busy, and few enough to stop soon. */
const CONCURRENCY = 6;
const MAX_CONSECUTIVE_FAILURE_COUNT = 10;

export interface FetchOutcome<TResult> {
  results: TResult[];
  errors: SourceError[];
  /** True when some items were not tried: the source is down or the deadline has passed. */
  isInterrupted: boolean;
}

/** A failed request loses only its own item. An error that is not a source's rejects the whole. */
export async function fetchEach<TItem, TResult>(
  { clock, deadline }: Pick<Run, 'clock' | 'deadline'>,
  items: TItem[],
  fetchItem: (item: TItem) => Promise<TResult>,
): Promise<FetchOutcome<TResult>> {
  const results: TResult[] = [];
  const errors: SourceError[] = [];
  let consecutiveFailureCount = 0;
  let isStopped = false;

  async function tryItem(item: TItem): Promise<void> {
    if (isStopped || clock() >= deadline) return;
    try {
      results.push(await fetchItem(item));
      consecutiveFailureCount = 0;
    } catch (error) {
      consecutiveFailureCount++;
      isStopped ||=
        !(error instanceof SourceError) ||
        isFatalSourceError(error) ||
        consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT;
      if (!(error instanceof SourceError)) throw error;
      errors.push(error);
    }
  }

  await new PQueue({ concurrency: CONCURRENCY }).addAll(items.map((item) => () => tryItem(item)));
  return { results, errors, isInterrupted: results.length + errors.length < items.length };
}
