import { getKoreanTime } from '@yukgak/domain/dates';
import { createLiveProviders } from '@yukgak/functions/sources/createLiveProviders';
import type { SourceErrorReason } from '@yukgak/functions/sources/sourceError';
import type { SourceHost } from '@yukgak/functions/sources/sourceSettings';
import { mapValues } from 'es-toolkit';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { createSampleSource } from '../sampleMarket/createSampleSource';
import type { FaultKind } from './faults';
import { loadServedMarket } from './loadServedMarket';
import { startSourceServer } from './startSourceServer';

const DATE = '2026-11-24';
const RANGE = { startDate: '2026-11-17', endDate: DATE };
const ATTEMPT_COUNT = 3;

const source = createSampleSource({
  seed: 5,
  endDate: DATE,
  koreanStockCount: 30,
  usStockCount: 10,
});
const market = await loadServedMarket(source, RANGE);
const server = await startSourceServer({
  ...market,
  getCurrentTime: () => getKoreanTime('2026-11-25', 9),
});
const providers = createLiveProviders(server.settings);
const code = market.histories.KR.securities[0]?.security.code ?? '';
const usCode = market.histories.US.securities[0]?.security.code ?? '';
const usStock = { code: usCode, portalCode: `${usCode}.O` };

const REQUESTS: Record<SourceHost, () => Promise<unknown>> = {
  krx: () => providers.exchange.fetchPrices('KOSPI', DATE),
  openDart: () => providers.filings.fetchFilings('KOSPI', RANGE),
  naverMobile: () => providers.portal.fetchTargetPrice(code),
  naverStock: () => providers.portal.fetchStockFlows(code, 5),
  naverWorld: () => providers.usPortal.fetchPriceHistory(usStock, RANGE),
  naverPolling: () => providers.usPortal.fetchClosingPrices([usStock]),
  wiseReport: () => providers.consensus.fetchEstimates(code),
  ecos: () => providers.centralBank.fetchExchangeRates(RANGE),
  secFiles: () => providers.sec.fetchCiks(),
  secData: () => providers.sec.fetchStatements(9_000_000, '2026-01-01'),
};

afterEach(() => server.clearFaults());
afterAll(() => server.close());

describe.each(Object.keys(REQUESTS) as SourceHost[])('%s', (host) => {
  test.each<FaultKind>(['errorBody', 'emptyBody', 'loginPage', 'truncatedBody', 'changedField'])(
    'retries and then fails on %s inside HTTP 200, and never reads it as no data',
    async (kind) => {
      const initialCount = server.getRequestCounts()[host];
      server.injectFault({ host, kind });
      await expect(REQUESTS[host]()).rejects.toMatchObject({ name: 'SourceError' });
      expect(server.getRequestCounts()[host] - initialCount).toBe(ATTEMPT_COUNT);
    },
  );
});

test.each<[FaultKind, SourceErrorReason, number]>([
  ['tooManyRequests', 'quotaExceeded', 1],
  ['accessDenied', 'accessDenied', 1],
  ['serverError', 'unavailable', ATTEMPT_COUNT],
  ['hostDown', 'unavailable', ATTEMPT_COUNT],
  ['oversizedBody', 'invalidResponse', ATTEMPT_COUNT],
])('%s fails as %s after %i attempts', async (kind, reason, attemptCount) => {
  const initialCount = server.getRequestCounts().wiseReport;
  server.injectFault({ host: 'wiseReport', kind });
  await expect(REQUESTS.wiseReport()).rejects.toMatchObject({ reason });
  expect(server.getRequestCounts().wiseReport - initialCount).toBe(attemptCount);
});

test('a host that never answers fails with a timeout', async () => {
  server.injectFault({ host: 'wiseReport', kind: 'timeout' });
  await expect(REQUESTS.wiseReport()).rejects.toThrow('unavailable: timeout after');
});

test('a fault that ends before the retries do leaves the result unchanged', async () => {
  const expected = await REQUESTS.krx();
  server.injectFault({ host: 'krx', kind: 'serverError', requestCount: ATTEMPT_COUNT - 1 });
  expect(await REQUESTS.krx()).toEqual(expected);
});

test('halfUniverse removes half of the rows of the matching request only', async () => {
  const countRows = async (name: 'KOSPI' | 'KOSDAQ'): Promise<number> =>
    (await providers.exchange.fetchPrices(name, DATE))?.length ?? 0;
  const [kospiCount, kosdaqCount] = [await countRows('KOSPI'), await countRows('KOSDAQ')];
  server.injectFault({ host: 'krx', kind: 'halfUniverse', urlIncludes: 'ksq_bydd_trd' });
  expect([await countRows('KOSPI'), await countRows('KOSDAQ')]).toEqual([
    kospiCount,
    Math.floor(kosdaqCount / 2),
  ]);
});

test('each source with a key denies access to a wrong one', async () => {
  const credentials = mapValues(server.settings.credentials, () => 'wrong-key');
  const { exchange, filings, centralBank, sec } = createLiveProviders({
    ...server.settings,
    credentials,
  });
  const results = await Promise.allSettled([
    exchange.fetchKospiQuote(DATE),
    filings.fetchCorpCodes(),
    centralBank.fetchExchangeRates(RANGE),
    sec.fetchCiks(),
  ]);
  expect(results).toMatchObject(Array(4).fill({ reason: { reason: 'accessDenied' } }));
});
