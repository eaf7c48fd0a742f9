import { addDays } from '@yukgak/domain/dates';
import { TIER_LIMITS } from '@yukgak/domain/limits';
import { createFirestoreDatabase } from '@yukgak/mobile/src/services/firestoreDatabase';
import { beforeAll, describe, expect, test } from 'vitest';
import { listAppQueries, TODAY } from './appQueries';
import { createRulesEnvironment } from './rulesEnvironment';

let rules;

beforeAll(async () => {
  const freeFilingStartDate = addDays(TODAY, -TIER_LIMITS.free.filingDayCount);
  rules = await createRulesEnvironment({ 'config/accessWindows': { freeFilingStartDate } });
});

describe.each(['free', 'pro'])('for a %s user', (tier) => {
  test.each(Object.entries(listAppQueries(tier, tier)))(
    'the rules allow %s',
    async (_builderName, queries) => {
      const database = createFirestoreDatabase(rules.connect(tier));
      const results = await Promise.all(queries.map((query) => database.queryDocuments(query)));
      expect(results.flat()).toEqual([]);
    },
  );
});
