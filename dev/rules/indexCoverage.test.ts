import { buildNewsQuery } from '@yukgak/mobile/src/store/queries/stockFeeds';
import { mapKeys, mapValues, pickBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import definitions from '../../firestore.indexes.json';
import { listAppQueries } from './appQueries';
import { isQueryIndexed } from './indexCoverage';
import { SERVER_QUERIES } from './serverQueries';

const queryModules = import.meta.glob(['../../mobile/src/store/queries/*.ts', '!**/*.test.ts'], {
  eager: true,
});

const serverSources = import.meta.glob(['./**/*.ts', '!**/*.test.ts', '!**/testing/**'], {
  base: '../../functions/src',
  query: '?raw',
  import: 'default',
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

test('SERVER_QUERIES names every filter of the functions', () => {
  const filtersByFile = mapValues(
    mapKeys(serverSources, (_source, filePath) => filePath.replace('./', '')),
    (source) => new Set(source.match(/(?<=\.where\(\s*)'\w+', '[^']+'/g)),
  );
  const declaredFiltersByFile = mapValues(SERVER_QUERIES, (queries) => {
    const filters = queries.flatMap((query) => query.filters);
    return new Set(filters.map(({ field, operator }) => `'${field}', '${operator}'`));
  });
  expect(declaredFiltersByFile).toEqual(pickBy(filtersByFile, ({ size }) => size > 0));
});

test('firestore.indexes.json covers every query of the functions', () => {
  const queries = Object.values(SERVER_QUERIES).flat();
  expect(queries.filter((query) => !isQueryIndexed(query, definitions))).toEqual([]);
});

test('an automatic index does not cover a collection group query', () => {
  const [query] = SERVER_QUERIES['alerts/pushDelivery.ts'];
  expect(isQueryIndexed({ ...query, isCollectionGroup: true }, definitions)).toBe(false);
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
