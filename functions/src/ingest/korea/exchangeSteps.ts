import { addDays, type IsoDate } from '@yukgak/domain/dates';
import type { Security } from '../../sources/marketHistory';
import type { KoreanMarket, StockPrice } from '../../sources/providers';
import { ensureInput } from '../inputs/inputStore';
import { findDelistedSecurities, isListed, readPreviousSecurities } from '../inputs/securities';
import { LOOKBACK_DAY_COUNTS, type StockInput } from '../inputs/stockFacts';
import { assertBeforeDeadline, type DayRun, type Run } from '../run';
import { assertRowCount, ValidationError } from '../validation';
import { getNextWeekday, listWeekdays } from '../weekdays';
import { getReleaseTime } from './koreanSchedule';
import { ensureIndustries } from './industries';

export const KOREAN_MARKETS: KoreanMarket[] = ['KOSPI', 'KOSDAQ'];

/** Null when both markets are empty. */
async function fetchBothMarkets<TRow>(
  fetchMarket: (market: KoreanMarket) => Promise<TRow[] | null>,
): Promise<TRow[] | null> {
  const [kospiRows, kosdaqRows] = await Promise.all(KOREAN_MARKETS.map(fetchMarket));
  if (!kospiRows !== !kosdaqRows) throw new ValidationError('Only one of the two markets has rows');
  return kospiRows && kosdaqRows ? [...kospiRows, ...kosdaqRows] : null;
}

function buildPriceInput(prices: StockPrice[]): StockInput {
  const entries = prices.map(({ code, ...price }) => [code, { prices: [price] }]);
  return { facts: Object.fromEntries(entries), pendingCodes: [] };
}

/** Stores the prices of `date` and returns their codes; null when the exchange has none. */
export async function ensurePrices(
  { inputs, providers }: Run,
  date: IsoDate,
  previousRowCount: number,
): Promise<string[] | null> {
  const stored = await inputs.read('prices', date);
  if (stored) return Object.keys(stored.facts);
  const prices = await fetchBothMarkets((market) => providers.exchange.fetchPrices(market, date));
  if (!prices) return null;
  assertRowCount(`The price table of ${date}`, prices.length, previousRowCount);
  await inputs.write('prices', date, buildPriceInput(prices));
  return prices.map(({ code }) => code);
}

/** An empty day is a closure, and no longer a late release, once a later day has rows. */
export async function hasLaterPrices({ providers, clock }: Run, date: IsoDate): Promise<boolean> {
  let laterDate = getNextWeekday(date);
  while (clock() >= getReleaseTime(laterDate)) {
    if (await providers.exchange.fetchPrices('KOSPI', laterDate)) return true;
    laterDate = getNextWeekday(laterDate);
  }
  return false;
}

async function fetchSecurities(
  day: Run & Pick<DayRun, 'date'>,
  pricedCodes: string[],
): Promise<Security[]> {
  const { providers, date } = day;
  const listings = await fetchBothMarkets((market) =>
    providers.exchange.fetchListings(market, date),
  );
  if (!listings) throw new ValidationError(`The listing of ${date} is empty`);
  assertRowCount(`The listing of ${date}`, listings.length, pricedCodes.length);

  const industries = await ensureIndustries(day);
  const { securities } = await readPreviousSecurities(day);
  const previousSecurities = new Map(securities.map((security) => [security.code, security]));
  const listed = listings.map(({ isForeignIssuer, ...listing }): Security => {
    // A stock that the table omits, or whose group was renamed, keeps its last industry.
    const classification = industries[listing.code] ?? previousSecurities.get(listing.code);
    const { industryId = null, isFinancial = false } = classification ?? {};
    return { ...listing, industryId, isFinancial, delistedDate: null };
  });
  const listedCodes = new Set(listed.map(({ code }) => code));
  // A stock that still has a price is not delisted, whatever the listing omits.
  const omitted = securities.filter(
    (security) =>
      isListed(security) && !listedCodes.has(security.code) && pricedCodes.includes(security.code),
  );
  const current = [...listed, ...omitted];
  const currentCodes = new Set(current.map(({ code }) => code));
  return [...current, ...findDelistedSecurities(securities, currentCodes, date)];
}

export async function ensureSecurities(
  day: Run & Pick<DayRun, 'date'>,
  pricedCodes: string[],
): Promise<void> {
  await ensureInput(day, 'securities', () => fetchSecurities(day, pricedCodes));
}

/** Stores the prices that scoring looks back on, then the securities of the last day with prices. */
export async function loadExchangeHistory(run: Run, endDate: IsoDate): Promise<IsoDate> {
  const startDate = addDays(endDate, -LOOKBACK_DAY_COUNTS.prices);
  let latest = { date: endDate, codes: [] as string[] };
  for (const date of listWeekdays({ startDate, endDate })) {
    assertBeforeDeadline(run);
    const codes = await ensurePrices(run, date, latest.codes.length);
    if (codes) latest = { date, codes };
  }
  await ensureSecurities({ ...run, date: latest.date }, latest.codes);
  return latest.date;
}
