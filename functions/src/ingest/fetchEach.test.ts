import { range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { SourceError } from '../sources/sourceError';
import { fetchEach } from './fetchEach';

const NO_DEADLINE = { clock: () => 0, deadline: Infinity };
const ITEMS = range(100);

describe('fetchEach', () => {
  it('loses only the items whose requests fail', async () => {
    const outcome = await fetchEach(NO_DEADLINE, ITEMS, async (item) => {
      if (item % 4 === 0) throw new SourceError('unavailable', 'HTTP 500');
      return item;
    });
    expect(outcome.results).toEqual(ITEMS.filter((item) => item % 4 !== 0));
    expect(outcome.errors).toHaveLength(25);
    expect(outcome.isInterrupted).toBe(false);
  });

  it.each([
    // Ten failures in a row, or one refusal, plus the five other requests in flight.
    { reason: 'unavailable', maxCallCount: 15 },
    { reason: 'quotaExceeded', maxCallCount: 6 },
  ] as const)('stops asking a source that answers $reason', async ({ reason, maxCallCount }) => {
    const fetchItem = vi.fn(() => Promise.reject(new SourceError(reason, 'test')));
    const { isInterrupted } = await fetchEach(NO_DEADLINE, ITEMS, fetchItem);
    expect(fetchItem.mock.calls.length).toBeLessThanOrEqual(maxCallCount);
    expect(isInterrupted).toBe(true);
  });

  it('starts no request after the deadline', async () => {
    let currentTime = 0;
    const run = { clock: () => currentTime, deadline: 20 };
    const { results } = await fetchEach(run, ITEMS, async () => ++currentTime);
    expect(results).toHaveLength(20);
  });

  it('rejects with an error that does not come from a source', async () => {
    const outcome = fetchEach(NO_DEADLINE, ITEMS, () => Promise.reject(new TypeError('A bug')));
    await expect(outcome).rejects.toThrow('A bug');
  });
});
