import { isTradingDay } from '@yukgak/domain/calendar';
import { getKoreanDate, type DateRange } from '@yukgak/domain/dates';
import { once } from 'es-toolkit';
import type { SourceFiling } from '../../sources/marketSource';
import { syncNews } from '../feeds/syncStockFeed';
import { fetchEach } from '../fetchEach';
import { readPreviousSecurities } from '../inputs/securities';
import { loadStockFacts } from '../inputs/stockFacts';
import type { Collection, RegionPipeline } from '../regionPipeline';
import { assertBeforeDeadline, type DayRun, type Run } from '../run';
import type { StepResult } from '../stockStep';
import { assertRowCount } from '../validation';
import { buildSecurities } from './buildSecurities';
import { getDueTime, getExpiryTime, getLastClosedSession, getStartTime } from './usSchedule';
import {
  collectPerShareFigures,
  collectPrices,
  collectStatements,
  collectTargetPrices,
} from './usSteps';
import { ensureUniverse, type UsCandidate } from './usUniverse';

/** The largest company's history tells whether the market was open on a day not known as closed. */
async function probeSession(
  { providers, clock, date }: DayRun,
  [largest]: UsCandidate[],
): Promise<'open' | 'closed' | 'unreleased'> {
  const range = { startDate: date, endDate: getLastClosedSession(clock()) };
  const [firstPrice] = largest ? await providers.usPortal.fetchPriceHistory(largest, range) : [];
  if (!firstPrice) return 'unreleased';
  return firstPrice.date === date ? 'open' : 'closed';
}

async function collectInputs(day: DayRun): Promise<Collection> {
  const { inputs, date } = day;
  if (!isTradingDay('US', date)) return 'closed';
  const { candidates } = await ensureUniverse(day);
  const session = await probeSession(day, candidates);
  if (session !== 'open') return session;

  const range = { startDate: date, endDate: date };
  const statementResult = await collectStatements(day, candidates);
  const getStatements = await loadStockFacts(inputs, ['statements'], range);
  const securities = buildSecurities(candidates, getStatements);
  const companies = candidates.filter(({ code }) =>
    securities.some((other) => other.code === code),
  );

  const { previousDate } = await readPreviousSecurities(day);
  const { pendingCount } = await collectPrices(day, companies, previousDate);
  assertRowCount(`The price table of ${date}`, companies.length - pendingCount, companies.length);
  await inputs.write('securities', date, securities);
  return [
    statementResult,
    await collectTargetPrices(day, companies),
    await collectPerShareFigures(day, companies, getStatements),
  ];
}

/** The candidates that are scored. */
async function readCompanies({ inputs, clock }: Run): Promise<UsCandidate[]> {
  const securities = await inputs.readLatest('securities', getKoreanDate(clock()));
  const universe = securities && (await inputs.read('usUniverse', securities.date));
  const codes = new Set(securities?.value.map(({ code }) => code));
  return universe?.candidates.filter(({ code }) => codes.has(code)) ?? [];
}

async function collectCurrentOnlyInputs(day: DayRun): Promise<StepResult[]> {
  return [await collectTargetPrices(day, await readCompanies(day))];
}

/** The SEC lists filings by company. One that fails is asked again within the range's overlap. */
async function fetchFilings(run: Run, range: DateRange): Promise<SourceFiling[]> {
  const { results, errors, isInterrupted } = await fetchEach(
    run,
    await readCompanies(run),
    (stock) => run.providers.sec.fetchCompany(stock, range),
  );
  assertBeforeDeadline(run);
  if (isInterrupted || errors.length > results.length) throw errors[0];
  return results.flatMap((company) => company?.filings ?? []);
}

function syncUsNews(run: Run): Promise<void> {
  const loadCompanies = once(() => readCompanies(run));
  return syncNews(run, async ({ code }) => {
    const stock = (await loadCompanies()).find((company) => company.code === code);
    return stock ? run.providers.usPortal.fetchNews(stock) : [];
  });
}

export const US_PIPELINE: RegionPipeline = {
  region: 'US',
  getStartTime,
  getDueTime,
  getExpiryTime,
  collectInputs,
  collectCurrentOnlyInputs,
  fetchFilings,
  followUpTasks: { news: syncUsNews },
};
