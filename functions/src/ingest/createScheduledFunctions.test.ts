import { describe, expect, it } from 'vitest';
import { createScheduledFunctions } from './createScheduledFunctions';
import type { PipelineDependencies } from './run';

describe('createScheduledFunctions', () => {
  it('declares both functions with their limits and secrets, and uses no dependency to do so', () => {
    const functions = createScheduledFunctions({} as PipelineDependencies);
    for (const { __endpoint } of [functions.runKoreanPipeline, functions.runUsPipeline]) {
      expect(__endpoint).toMatchObject({
        region: ['asia-northeast3'],
        availableMemoryMb: 1024,
        timeoutSeconds: 1800,
        scheduleTrigger: { schedule: '*/10 * * * *' },
        secretEnvironmentVariables: [
          'KRX_API_KEY',
          'OPENDART_API_KEY',
          'ECOS_API_KEY',
          'SEC_CONTACT',
        ].map((key) => ({ key })),
      });
    }
  });
});
