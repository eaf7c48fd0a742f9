import { addDays, type IsoDate } from '@yukgak/domain/dates';
import type { MarketHistory, SecurityHistory } from '@yukgak/functions/sources/marketHistory';
import { mapValues } from 'es-toolkit';
import { createSampleSource } from '../sampleMarket/createSampleSource';
import { loadServedMarket } from '../sourceServer/loadServedMarket';
import { findLatest, type ServedMarket } from '../sourceServer/servedMarket';

export type TestMarket = Omit<ServedMarket, 'getCurrentTime'>;

/**
 * Wednesday. A stock is halted on the 13th; the 14th has a filing deadline and a split; Korea is
 * closed on Monday the 17th; the 18th has an amendment and a delisting.
 */
const FIRST_DATE: IsoDate = '2026-08-12';
const END_DATE: IsoDate = '2026-08-19';

export function mapSecurities(
  market: TestMarket,
  change: (history: SecurityHistory) => Partial<SecurityHistory>,
): TestMarket {
  const histories = mapValues(market.histories, (history): MarketHistory => ({
    ...history,
    securities: history.securities.map((security) => ({ ...security, ...change(security) })),
  }));
  return { ...market, histories };
}

/** Gives each fact the value that the series had on `getValueDate(fact.date)`. */
export function holdValues<TFact extends { date: IsoDate }>(
  facts: TFact[],
  getValueDate: (date: IsoDate) => IsoDate,
): TFact[] {
  return facts.map((fact) => ({
    ...(findLatest(facts, getValueDate(fact.date)) ?? fact),
    date: fact.date,
  }));
}

/** The live sources give past estimates for one month and three months ago only. */
function getEstimateValueDate(date: IsoDate): IsoDate {
  if (date <= addDays(FIRST_DATE, -60)) return addDays(FIRST_DATE, -90);
  return date <= addDays(FIRST_DATE, -15) ? addDays(FIRST_DATE, -30) : date;
}

/**
 * A small sample market whose past holds nothing that the live sources cannot tell: no target prices
 * before the first load, and estimates that are constant around the provider's lookback dates.
 */
export async function createTestMarket(): Promise<TestMarket> {
  const source = createSampleSource({
    seed: 7,
    endDate: END_DATE,
    koreanStockCount: 40,
    usStockCount: 12,
  });
  const market = await loadServedMarket(source, {
    startDate: addDays(FIRST_DATE, -1),
    endDate: END_DATE,
  });
  return mapSecurities(market, ({ estimates, targetPrices }) => ({
    estimates: holdValues(estimates, getEstimateValueDate),
    targetPrices: targetPrices.filter(({ date }) => date >= FIRST_DATE),
  }));
}
