import { buildNewsQuery } from '@yukgak/mobile/src/store/queries/stockFeeds';
import { expect, test } from 'vitest';
import definitions from '../../firestore.indexes.json';
import { listAppQueries } from './appQueries';
import { isQueryIndexed } from './indexCoverage';

const queryModules = import.meta.glob(['../../mobile/src/store/queries/*.ts', '!**/*.test.ts'], {
  eager: true,
});

test('listAppQueries names every query builder of the app', () => {
  const builderNames = Object.values(queryModules)
    .flatMap(Object.keys)
    .filter((name) => name.startsWith('build'));
  expect(Object.keys(listAppQueries('pro', 'uid')).sort()).toEqual(builderNames.sort());
});

test.each(['free', 'pro'])('firestore.indexes.json covers every query of the %s tier', (tier) => {
  const queries = Object.values(listAppQueries(tier, 'uid')).flat();
  expect(queries.filter((query) => !isQueryIndexed(query, definitions))).toEqual([]);
});

test('an index in the other direction does not cover a query', () => {
  const query = {
    ...buildNewsQuery('005930'),
    orderBy: [{ field: 'publishedAt', direction: 'asc' }],
  };
  expect(isQueryIndexed(query, definitions)).toBe(false);
});

test('an exempt field does not cover a query', () => {
  const query = {
    collection: 'stocks',
    filters: [{ field: 'name', operator: '==', value: 'Hanbit' }],
  };
  expect(isQueryIndexed(query, definitions)).toBe(false);
});
