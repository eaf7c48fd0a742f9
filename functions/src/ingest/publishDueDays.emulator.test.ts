import { describe, expect, it } from 'vitest';
import { KOREAN_PIPELINE } from './korea/koreanPipeline';
import { publishDueDays } from './publishDueDays';
import type { StepResult } from './stockStep';
import { createTestDay } from './testing/createTestDay';

describe('publishDueDays', () => {
  it('waits on a missed day for an input that can still be fetched', async () => {
    const run = createTestDay();
    await run.lease.saveCheckpoint({ completedDate: '2026-08-07' });
    const result: StepResult = {
      name: 'statements',
      isCurrentOnly: false,
      stockCount: 100,
      pendingCount: 80,
      staleCount: 80,
    };
    const pipeline = { ...KOREAN_PIPELINE, collectInputs: async () => [result] };
    await expect(publishDueDays(run, pipeline)).rejects.toThrow(
      '2026-08-10: statements lacks 80 of 100 stocks',
    );
  });
});
