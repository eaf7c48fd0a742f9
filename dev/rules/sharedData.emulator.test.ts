import { TIER_LIMITS, MAXIMUM_QUERY_LIMIT } from '@yukgak/domain/limits';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  setLogLevel,
  where,
} from 'firebase/firestore/lite';
import { beforeAll, describe, expect, test } from 'vitest';
import { createRulesEnvironment, ROLES } from './rulesEnvironment';

const EVERYONE = [...ROLES];
const PRO = ['pro'];
const NOBODY = [];
const { free, pro } = TIER_LIMITS;

const WINDOWS = {
  freeScoreStartDate: '2026-11-16',
  proScoreStartDate: '2026-10-01',
  freeFilingStartDate: '2026-11-23',
};

// Path, data, and the roles that may get the document.
const DOCUMENTS = [
  ['config/accessWindows', WINDOWS, EVERYONE],
  ['homeSnapshots/KR', {}, EVERYONE],
  ['screeners/KR', {}, EVERYONE],
  ['stocks/005930', {}, EVERYONE],
  ['marketIndex/2026-11-30', {}, EVERYONE],
  ['industries/energy', {}, EVERYONE],
  ['news/005930_1', {}, EVERYONE],
  ['stockHistories/005930', {}, PRO],
  ['scoreDeltas/005930_2026-11-30', {}, PRO],
  ['dailyScores/firstFreeDate', { date: '2026-11-16' }, EVERYONE],
  ['dailyScores/beforeFreeWindow', { date: '2026-11-15' }, PRO],
  ['dailyScores/firstProDate', { date: '2026-10-01' }, PRO],
  ['dailyScores/beforeProWindow', { date: '2026-09-30' }, NOBODY],
  ['revisions/lastFreeRank', { listRank: free.revisionCount }, EVERYONE],
  ['revisions/afterFreeRanks', { listRank: free.revisionCount + 1 }, PRO],
  ['revisions/lastProRank', { listRank: pro.revisionCount }, PRO],
  ['revisions/afterProRanks', { listRank: pro.revisionCount + 1 }, NOBODY],
  ['revisions/unlisted', { listRank: null }, NOBODY],
  ['investorFlow/MARKET_2026-11-30', { code: 'MARKET' }, EVERYONE],
  ['investorFlow/005930_2026-11-30', { code: '005930' }, PRO],
  ['filings/firstFreeDate', { date: '2026-11-23' }, EVERYONE],
  ['filings/beforeFreeWindow', { date: '2026-11-22' }, PRO],
  ['config/unknown', {}, NOBODY],
  ['receipts/1', { userId: 'pro' }, NOBODY],
  ['deletedUsers/deleted', {}, NOBODY],
  ['jobCheckpoints/1', {}, NOBODY],
  ['scoredDays/KR_2026-11-30', {}, NOBODY],
  ['inputs/KR/prices/2026-11-30', {}, NOBODY],
];

// Collection, filter, and the roles that may run the query.
const QUERIES = [
  ['marketIndex', null, EVERYONE],
  ['industries', null, EVERYONE],
  ['news', null, EVERYONE],
  ['homeSnapshots', null, NOBODY],
  ['screeners', null, NOBODY],
  ['stocks', null, NOBODY],
  ['stockHistories', null, NOBODY],
  ['entitlements', null, NOBODY],
  ['receipts', null, NOBODY],
  ['scoreDeltas', null, PRO],
  ['dailyScores', ['date', '==', '2026-11-30'], EVERYONE],
  ['dailyScores', ['date', '>=', '2026-11-15'], PRO],
  ['dailyScores', ['date', '>=', '2026-09-30'], NOBODY],
  ['dailyScores', null, NOBODY],
  ['revisions', ['listRank', '<=', free.revisionCount], EVERYONE],
  ['revisions', ['listRank', '<=', pro.revisionCount], PRO],
  ['revisions', null, NOBODY],
  ['investorFlow', ['code', '==', 'MARKET'], EVERYONE],
  ['investorFlow', ['code', 'in', ['MARKET', '005930']], PRO],
  ['filings', ['date', '>=', '2026-11-23'], EVERYONE],
  ['filings', ['date', '>=', '2026-11-22'], PRO],
  ['filings', null, PRO],
];

let rules;

beforeAll(async () => {
  setLogLevel('silent');
  rules = await createRulesEnvironment(Object.fromEntries(DOCUMENTS));
});

describe.each(DOCUMENTS)('%s', (path, data, expectedRoles) => {
  test(`get is allowed for [${expectedRoles}]`, async () => {
    expect(await rules.listAllowedRoles((firestore) => getDoc(doc(firestore, path)))).toEqual(
      expectedRoles,
    );
  });

  test('no client can create a sibling', async () => {
    expect(
      await rules.listAllowedRoles((firestore) => setDoc(doc(firestore, `${path}New`), data)),
    ).toEqual(NOBODY);
  });

  test('no client can update it', async () => {
    expect(await rules.listAllowedRoles((firestore) => setDoc(doc(firestore, path), data))).toEqual(
      NOBODY,
    );
  });

  test('no client can delete it', async () => {
    expect(await rules.listAllowedRoles((firestore) => deleteDoc(doc(firestore, path)))).toEqual(
      NOBODY,
    );
  });
});

describe.each(QUERIES)(
  'a query of %s with the filter %j',
  (collectionId, filter, expectedRoles) => {
    function listAllowedRoles(...limits) {
      const constraints = filter ? [where(...filter), ...limits] : limits;
      return rules.listAllowedRoles((firestore) =>
        getDocs(query(collection(firestore, collectionId), ...constraints)),
      );
    }

    test(`is allowed for [${expectedRoles}]`, async () => {
      expect(await listAllowedRoles(limit(MAXIMUM_QUERY_LIMIT))).toEqual(expectedRoles);
    });

    test('is denied above the maximum limit', async () => {
      expect(await listAllowedRoles(limit(MAXIMUM_QUERY_LIMIT + 1))).toEqual(NOBODY);
    });

    test('is denied without a limit', async () => {
      expect(await listAllowedRoles()).toEqual(NOBODY);
    });
  },
);
