import { getKoreanTime } from '@yukgak/domain/dates';
import {
  checkLiveSources,
  type ProbeStocks,
} from '@yukgak/functions/sources/check/checkLiveSources';
import { createLiveProviders } from '@yukgak/functions/sources/createLiveProviders';
import { afterAll, afterEach, expect, test } from 'vitest';
import { createSampleSource } from '../sampleMarket/createSampleSource';
import { getIndustryCodes } from './industryCodes';
import { loadServedMarket } from './loadServedMarket';
import { startSourceServer } from './startSourceServer';
import { listUsTickers } from './usTickers';

const DATE = '2026-11-17';
const MORNING = getKoreanTime('2026-11-18', 9);

let currentTime = MORNING;
const source = createSampleSource({
  seed: 5,
  endDate: DATE,
  koreanStockCount: 30,
  usStockCount: 10,
});
const range = { startDate: '2026-11-02', endDate: DATE };
const market = { ...(await loadServedMarket(source, range)), getCurrentTime: () => currentTime };
const server = await startSourceServer(market);
const providers = createLiveProviders(server.settings);

async function findProbeStocks(): Promise<ProbeStocks> {
  const security = market.histories.KR.securities[0]?.security;
  const uncovered = market.histories.KR.securities.find(({ estimates }) => estimates.length === 0);
  const [ticker] = listUsTickers(market);
  if (!security || !uncovered || !ticker) throw new Error('The sample market lacks a probe stock');
  const corpCode = (await providers.filings.fetchCorpCodes())[security.code] ?? '';
  const groupNumber = getIndustryCodes(security)?.groupNumber ?? 0;
  return {
    korean: { ...security, corpCode, groupNumber },
    us: ticker,
    uncoveredCode: uncovered.security.code,
  };
}
const probeStocks = await findProbeStocks();

async function listProblems() {
  const results = await checkLiveSources(providers, probeStocks, currentTime);
  return results.filter(({ status }) => status !== 'ok');
}

afterEach(() => {
  currentTime = MORNING;
  server.clearFaults();
});
afterAll(() => server.close());

test('healthy sources pass every check', async () => {
  expect(await listProblems()).toEqual([]);
});

test('every host is contacted', async () => {
  const initialCounts = Object.values(server.getRequestCounts());
  await listProblems();
  const idleHosts = Object.entries(server.getRequestCounts()).filter(
    ([, count], index) => count === initialCounts[index],
  );
  expect(idleHosts).toEqual([]);
});

test('a changed field is reported with its endpoint and its path', async () => {
  server.injectFault({ host: 'wiseReport', kind: 'changedField', urlIncludes: 'flag=4' });
  expect(await listProblems()).toEqual([
    {
      name: 'WiseReport earlier estimates',
      status: 'failed',
      message: expect.stringMatching(
        /^wiseReport flag=4 \w{6}: invalidResponse: JsonData\.0\.VAL3/,
      ),
    },
  ]);
});

test('one unapproved KRX path does not fail the others', async () => {
  server.injectFault({ host: 'krx', kind: 'accessDenied', urlIncludes: 'stk_isu_base_info' });
  expect(await listProblems()).toMatchObject([{ name: 'KRX KOSPI listings', status: 'failed' }]);
});

test('closing prices are skipped, not failed, outside the hours when the portal has them', async () => {
  currentTime = getKoreanTime('2026-11-18', 20);
  expect(await listProblems()).toMatchObject([
    { name: 'Naver US closing prices', status: 'skipped' },
  ]);
});
