import { addDays, type IsoDate } from '@yukgak/domain/dates';
import type { Region } from '@yukgak/domain/markets';
import { POOL_SIZE } from '@yukgak/domain/parts';
import { ascending } from 'd3-array';
import { partition } from 'es-toolkit';
import { listRiskFlags } from './eligibility';
import { findSnapshot, getSnapshotRange } from './facts/datedSeries';
import { hasProfitEstimate } from './facts/estimates';
import type { StockFacts } from './facts/stockFacts';

/** The largest stocks come first in the pool even without analyst coverage. */
const LARGE_STOCK_COUNT = 200;

/**
 * The codes of the pool among `scoredStocks`. Size and coverage are those of the previous month's
 * last trading day, so that membership is steady within a month.
 */
export function selectPool(scoredStocks: StockFacts[], region: Region, date: IsoDate): Set<string> {
  const previousMonthEnd = addDays(`${date.slice(0, 7)}-01`, -1);
  // Many sound US companies have negative equity after buybacks, so only Korea filters by risk.
  const eligibleStocks =
    region === 'KR'
      ? scoredStocks.filter((facts) => listRiskFlags(facts).length === 0)
      : scoredStocks;

  const candidates = eligibleStocks
    .map(({ security, history, lastPrice }) => {
      const price = history.prices.findLast((entry) => entry.date <= previousMonthEnd) ?? lastPrice;
      return {
        code: security.code,
        estimates: history.estimates,
        selectionDate: price?.date ?? date,
        marketCap: price?.marketCap || 0,
      };
    })
    .sort((stock, other) => other.marketCap - stock.marketCap || ascending(stock.code, other.code))
    .map(({ code, estimates, selectionDate }, sizeIndex) => ({
      code,
      hasPriority:
        region === 'US' ||
        sizeIndex < LARGE_STOCK_COUNT ||
        (estimates.length > 0 &&
          findSnapshot(estimates, getSnapshotRange(selectionDate))?.fiscalYears.some(
            hasProfitEstimate,
          )),
    }));

  const members = partition(candidates, ({ hasPriority }) => hasPriority === true).flat();
  return new Set(members.slice(0, POOL_SIZE).map(({ code }) => code));
}
