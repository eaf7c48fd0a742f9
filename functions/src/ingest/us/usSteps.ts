import { addDays, type IsoDate } from '@yukgak/domain/dates';
import { differenceWith, isEqual } from 'es-toolkit';
import { getSplitFactor } from '../../scoring/splitBasis';
import type { DailyPrice } from '../../sources/marketHistory';
import { selectChangedFigures } from '../inputs/perShareFigures';
import { loadStockFacts, LOOKBACK_DAY_COUNTS, type FactLookup } from '../inputs/stockFacts';
import { createRotation, WEEKLY_ROTATION_PERIOD } from '../rotation';
import { fetchOptionalInput, type DayRun } from '../run';
import { fetchPerStock, runStockStep, type StepResult } from '../stockStep';
import type { UsCandidate } from './usUniverse';

/** Twelve quarters, and the delay until the newest is filed. */
const STATEMENT_HISTORY_DAY_COUNT = 1_300;

/** Asks the SEC about every candidate, and for its statements when a report is not stored yet. */
export function collectStatements(day: DayRun, candidates: UsCandidate[]): Promise<StepResult> {
  const { sec } = day.providers;
  const { date } = day;
  return runStockStep(day, {
    name: 'statements',
    stocks: candidates,
    isDue: () => true,
    fetchFacts: fetchPerStock(async (stock, stored) => {
      const company = await sec.fetchCompany(stock, { startDate: date, endDate: date });
      if (!company) return {};
      const { filings, latestReportReceiptNo, ...profile } = company;
      const profiles = isEqual(profile, stored.profiles.at(-1)) ? [] : [profile];
      const isUpToDate = stored.balanceSheets.some(
        ({ receiptNo }) => receiptNo === latestReportReceiptNo,
      );
      const statements =
        isUpToDate || !profile.filesQuarterlyReports
          ? null
          : await sec.fetchStatements(stock.cik, addDays(date, -STATEMENT_HISTORY_DAY_COUNT));
      if (!statements) return { profiles };
      return {
        profiles,
        incomeStatements: differenceWith(
          statements.incomeStatements,
          stored.incomeStatements,
          isEqual,
        ),
        balanceSheets: differenceWith(statements.balanceSheets, stored.balanceSheets, isEqual),
      };
    }),
  });
}

/** The history has no market cap, so the listing's is scaled by the close. */
async function fetchMissingPrices(
  { providers, date }: DayRun,
  stock: UsCandidate,
  lastStoredDate: IsoDate,
): Promise<DailyPrice[]> {
  const range = { startDate: lastStoredDate, endDate: stock.marketCapDate };
  const prices = await providers.usPortal.fetchPriceHistory(stock, range);
  const shareCount = stock.marketCap / (prices.at(-1)?.close ?? 1);
  return prices
    .filter((price) => price.date > lastStoredDate && price.date <= date)
    .map((price) => ({ ...price, marketCap: Math.round(price.close * shareCount) }));
}

/** One request covers the last session of 20 stocks. A new stock or a gap takes one of its own. */
export async function collectPrices(
  day: DayRun,
  companies: UsCandidate[],
  previousDate: IsoDate | null,
): Promise<StepResult> {
  const { providers, date } = day;
  const quotes = day.isCurrent
    ? await fetchOptionalInput(day, 'quotes', () =>
        providers.usPortal.fetchClosingPrices(companies),
      )
    : null;
  const quotesByCode = new Map(quotes?.map(({ code, ...quote }) => [code, quote]));
  return runStockStep(day, {
    name: 'prices',
    stocks: companies,
    isDue: () => true,
    fetchFacts: fetchPerStock(async (stock, stored) => {
      const lastStoredDate =
        stored.prices.at(-1)?.date ?? addDays(date, -LOOKBACK_DAY_COUNTS.prices);
      const quote = quotesByCode.get(stock.code);
      if (quote?.date === date && lastStoredDate === previousDate) return { prices: [quote] };
      const prices = await fetchMissingPrices(day, stock, lastStoredDate);
      return prices.at(-1)?.date === date ? { prices } : null;
    }),
  });
}

export function collectPerShareFigures(
  day: DayRun,
  companies: UsCandidate[],
  getFacts: FactLookup,
): Promise<StepResult> {
  const { providers, date } = day;
  const isInRotation = createRotation(day, WEEKLY_ROTATION_PERIOD);
  return runStockStep(day, {
    name: 'perShareFigures',
    stocks: companies,
    isDaily: () => false,
    isDue: ({ code }, { answeredDate }) =>
      (day.isCurrent && isInRotation(code)) ||
      getFacts(code).balanceSheets.some(
        ({ filedDate }) => filedDate > (answeredDate ?? '') && filedDate <= date,
      ),
    fetchFacts: fetchPerStock(async (stock, stored) => {
      const figures = await providers.usPortal.fetchPerShareFigures(stock, date);
      return { perShareFigures: selectChangedFigures(figures, stored.perShareFigures) };
    }),
  });
}

/** The portal recomputes a target about weekly, so it is restated on the day's split basis. */
export async function collectTargetPrices(
  day: DayRun,
  companies: UsCandidate[],
): Promise<StepResult> {
  const { providers, inputs, date } = day;
  const getFacts = await loadStockFacts(inputs, ['prices'], { startDate: date, endDate: date });
  return runStockStep(day, {
    name: 'targetPrices',
    stocks: companies,
    isCurrentOnly: true,
    isDue: () => true,
    fetchFacts: fetchPerStock(async (stock) => {
      const target = await providers.usPortal.fetchTargetPrice(stock);
      if (!target) return {};
      const { prices } = getFacts(stock.code);
      // Without the day's price its split basis is unknown, so the target keeps its own date.
      if (target.date < date && prices.at(-1)?.date !== date) return { targetPrices: [target] };
      const splitFactor = getSplitFactor(prices, target.date, date);
      return { targetPrices: [{ date, value: target.value * splitFactor }] };
    }),
  });
}
