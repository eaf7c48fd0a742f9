import { addDays, type DateRange, type IsoDate } from '@yukgak/domain/dates';
import { chunk } from 'es-toolkit';
import type { DatedValue, IndexQuote, MarketIndicators } from '../../sources/marketHistory';
import { fetchEach } from '../fetchEach';
import { ensureInput } from '../inputs/inputStore';
import { normalizeSeries } from '../inputs/normalizeSeries';
import { assertBeforeDeadline, fetchOptionalInput, type Run } from '../run';
import { ValidationError } from '../validation';
import { listWeekdays } from '../weekdays';

/** The market indexes look back 870 sessions. */
const HISTORY_DAY_COUNT = 1_330;
/** Flows are revised, and news sentiment is released, up to two weeks later. */
const OVERLAP_DAY_COUNT = 14;
const HISTORY_BATCH_SIZE = 200;
const EMPTY_SERIES = { netBuying: [], creditSpread: [], krwPerUsd: [], newsSentiment: [] };

type SeriesName = Exclude<keyof MarketIndicators, 'kospi'>;

/** One request per day. The exchange is the source of the prices too, so a failure stops the run. */
async function fetchKospiQuotes(run: Run, dates: IsoDate[]): Promise<IndexQuote[]> {
  const { results, errors } = await fetchEach(run, dates, (date) =>
    run.providers.exchange.fetchKospiQuote(date),
  );
  if (errors[0]) throw errors[0];
  assertBeforeDeadline(run);
  return results.filter((quote) => quote !== null);
}

async function fetchNetBuying({ providers }: Run, range: DateRange): Promise<DatedValue[]> {
  const flows = await providers.portal.fetchMarketFlows(range.endDate, listWeekdays(range).length);
  return flows.flatMap(({ date, foreign, institution }) =>
    foreign === null || institution === null ? [] : { date, value: foreign + institution },
  );
}

async function fetchIndicators(run: Run, date: IsoDate): Promise<MarketIndicators> {
  const { centralBank } = run.providers;
  const stored = (await run.inputs.readLatest('indicators', date))?.value;
  const oldestDate = addDays(date, -HISTORY_DAY_COUNT);

  function getRange(series: { date: IsoDate }[] | undefined, dayOffset: number): DateRange {
    const lastDate = series?.at(-1)?.date;
    return { startDate: lastDate ? addDays(lastDate, dayOffset) : oldestDate, endDate: date };
  }
  function mergeSeries<TValue extends { date: IsoDate }>(
    storedValues: TValue[] | undefined,
    values: TValue[] | null,
  ): TValue[] {
    return normalizeSeries([...(storedValues ?? []), ...(values ?? [])]).filter(
      (value) => value.date >= oldestDate,
    );
  }
  async function updateSeries(
    name: SeriesName,
    fetchSeries: (range: DateRange) => Promise<DatedValue[]>,
  ): Promise<DatedValue[]> {
    const range = getRange(stored?.[name], -OVERLAP_DAY_COUNT);
    return mergeSeries(
      stored?.[name],
      await fetchOptionalInput(run, name, () => fetchSeries(range)),
    );
  }

  const quotes = await fetchKospiQuotes(run, listWeekdays(getRange(stored?.kospi, 1)));
  if (!quotes.some((quote) => quote.date === date)) {
    throw new ValidationError(`The KOSPI quote of ${date} is missing`);
  }
  const kospi = mergeSeries(stored?.kospi, quotes);
  const [netBuying, creditSpread, krwPerUsd, newsSentiment] = await Promise.all([
    updateSeries('netBuying', (range) => fetchNetBuying(run, range)),
    updateSeries('creditSpread', centralBank.fetchCreditSpreads),
    updateSeries('krwPerUsd', centralBank.fetchExchangeRates),
    updateSeries('newsSentiment', centralBank.fetchNewsSentiment),
  ]);
  return { kospi, netBuying, creditSpread, krwPerUsd, newsSentiment };
}

/** Extends the stored series to `date`, which must be a trading day. */
export async function ensureIndicators(run: Run, date: IsoDate): Promise<void> {
  await ensureInput({ ...run, date }, 'indicators', () => fetchIndicators(run, date));
}

/**
 * Stores the KOSPI quotes before `date` batch by batch. They take about 950 requests, so a failure or
 * the deadline must not discard them all.
 */
export async function loadKospiHistory(run: Run, date: IsoDate): Promise<void> {
  const latest = await run.inputs.readLatest('indicators', date);
  const startDate = latest ? addDays(latest.date, 1) : addDays(date, -HISTORY_DAY_COUNT);
  const weekdays = listWeekdays({ startDate, endDate: addDays(date, -1) });
  let indicators: MarketIndicators = latest?.value ?? { ...EMPTY_SERIES, kospi: [] };
  for (const dates of chunk(weekdays, HISTORY_BATCH_SIZE)) {
    const quotes = await fetchKospiQuotes(run, dates);
    indicators = { ...indicators, kospi: normalizeSeries([...indicators.kospi, ...quotes]) };
    await run.inputs.write('indicators', dates.at(-1) ?? startDate, indicators);
  }
}
