import { addDays, countDaysBetween } from '@yukgak/domain/dates';
import { chunk, shuffle } from 'es-toolkit';
import { fetchEach } from './fetchEach';
import {
  loadStockFacts,
  type FactLookup,
  type FactsByCode,
  type StockFacts,
  type StockInputName,
  type StoredFacts,
} from './inputs/stockFacts';
import { assertBeforeDeadline, type DayRun } from './run';

/** How old an answer may be to stand in for a request that failed. */
export const FALLBACK_DAY_COUNT = 10;
/** The same for a weekly request, whose answer is up to ten days old when it falls due. */
const WEEKLY_FALLBACK_DAY_COUNT = 2 * FALLBACK_DAY_COUNT;

/** Fetches one kind of fact for the stocks that need it. */
export interface StockStep<TStock> {
  name: StockInputName;
  stocks: TStock[];
  /** True when the source has only current values, which must not be stored for a missed day. */
  isCurrentOnly?: boolean;
  batchSize?: number;
  /** A stock that has no stored answer, or whose last request failed, is due in any case. */
  isDue(stock: TStock, stored: StoredFacts): boolean;
  /** False for a stock that is asked for only weekly. Defaults to true. */
  isDaily?(stored: StoredFacts): boolean;
  /** A stock that is absent from the result stays pending. */
  fetchFacts(stocks: TStock[], getStored: FactLookup): Promise<FactsByCode>;
  /** False discards the day's answers, as if their requests had failed. */
  isPlausible?(facts: FactsByCode, getStored: FactLookup): boolean;
}

export interface StepResult {
  name: StockInputName;
  isCurrentOnly: boolean;
  stockCount: number;
  pendingCount: number;
  /** Pending stocks without an answer that is recent enough to stand in. */
  staleCount: number;
}

/** Adapts a request for one stock to `StockStep.fetchFacts`. Null leaves the stock pending. */
export function fetchPerStock<TStock extends { code: string }>(
  fetchStock: (stock: TStock, stored: StoredFacts) => Promise<Partial<StockFacts> | null>,
): StockStep<TStock>['fetchFacts'] {
  return async (stocks, getStored) => {
    const factsByCode: FactsByCode = {};
    for (const stock of stocks) {
      const facts = await fetchStock(stock, getStored(stock.code));
      if (facts) factsByCode[stock.code] = facts;
    }
    return factsByCode;
  };
}

/** Each call asks only for what the day's stored input still lacks, and stores what it got. */
export async function runStockStep<TStock extends { code: string }>(
  day: DayRun,
  step: StockStep<TStock>,
): Promise<StepResult> {
  const { inputs, logger, region, date } = day;
  const { name, stocks, batchSize = 1, isCurrentOnly = false } = step;
  const [getStored, progress] = await Promise.all([
    loadStockFacts(inputs, [name], { startDate: date, endDate: addDays(date, -1) }),
    inputs.read(name, date),
  ]);
  const dueStocks = stocks.filter((stock) => {
    const stored = getStored(stock.code);
    return stored.answeredDate === null || stored.isPending || step.isDue(stock, stored);
  });

  const canFetch = day.isCurrent || !isCurrentOnly;
  const remainingStocks = dueStocks.filter(({ code }) => canFetch && !progress?.facts[code]);
  // The order is random so that, on a retry, a few bad stocks in a row cannot pass for an outage.
  // The last batch is retried stock by stock, so that one bad stock does not fail the others.
  const isLastRetry = progress !== null && remainingStocks.length <= batchSize;
  const batches = chunk(shuffle(remainingStocks), isLastRetry ? 1 : batchSize);
  const { results, errors, isInterrupted } = await fetchEach(day, batches, (batch) =>
    step.fetchFacts(batch, getStored),
  );

  const answers: FactsByCode = Object.assign({}, progress?.facts, ...results);
  const isPlausible = step.isPlausible?.(answers, getStored) ?? true;
  const facts = isPlausible ? answers : {};
  const pendingCodes = dueStocks.map(({ code }) => code).filter((code) => !facts[code]);
  if (batches.length > 0 || (!progress && pendingCodes.length > 0)) {
    await inputs.write(name, date, { facts, pendingCodes });
  }

  function isStale(code: string): boolean {
    const stored = getStored(code);
    const maxAge =
      (step.isDaily?.(stored) ?? true) ? FALLBACK_DAY_COUNT : WEEKLY_FALLBACK_DAY_COUNT;
    return stored.answeredDate === null || countDaysBetween(stored.answeredDate, date) > maxAge;
  }
  const result = {
    name,
    isCurrentOnly,
    stockCount: stocks.length,
    pendingCount: pendingCodes.length,
    staleCount: pendingCodes.filter(isStale).length,
  };
  const lacksData = canFetch && !isInterrupted && pendingCodes.length > 0;
  const failure = errors[0]?.message ?? (lacksData ? 'no data' : null);
  const cause = isPlausible ? failure : 'implausible answers';
  logger[cause ? 'warn' : 'info']('Step ran', { region, date, ...result, ...(cause && { cause }) });
  assertBeforeDeadline(day);
  return result;
}
