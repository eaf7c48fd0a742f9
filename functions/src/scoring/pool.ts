import { addDays, type IsoDate } from '@yukgak/domain/dates';
import type { Region } from '@yukgak/domain/markets';
import { POOL_SIZE } from '@yukgak/domain/parts';
import { ascending } from 'd3-array';
import { memoize, partition } from 'es-toolkit';
import { listRiskFlags } from './eligibility';
import { findIndexOnOrBefore, findSnapshot, getSnapshotRange } from './facts/datedSeries';
import { hasProfitEstimate } from './facts/estimates';
import type { StockFacts } from './facts/stockFacts';

/** The largest stocks come first in the pool even without analyst coverage. */
const LARGE_STOCK_COUNT = 200;

interface Candidate {
  code: string;
  marketCap: number;
  isCovered: boolean;
}

/**
 * Size and coverage are those of the previous month's last trading day, so that membership is
 * steady within a month. The largest stock comes first.
 */
function listCandidates(stocks: StockFacts[], date: IsoDate): Candidate[] {
  const previousMonthEnd = addDays(`${date.slice(0, 7)}-01`, -1);
  const getRange = memoize((selectionDate: IsoDate) => getSnapshotRange(selectionDate));
  return stocks
    .map(({ security, history, lastPrice }) => {
      const price =
        history.prices[findIndexOnOrBefore(history.prices, previousMonthEnd)] ?? lastPrice;
      const snapshot = findSnapshot(history.estimates, getRange(price?.date ?? date));
      return {
        code: security.code,
        marketCap: price?.marketCap || 0,
        isCovered: snapshot?.fiscalYears.some(hasProfitEstimate) ?? false,
      };
    })
    .sort((stock, other) => other.marketCap - stock.marketCap || ascending(stock.code, other.code));
}

function orderKoreanCandidates(stocks: StockFacts[], date: IsoDate): Candidate[] {
  const eligibleStocks = stocks.filter((facts) => listRiskFlags(facts).length === 0);
  const candidates = listCandidates(eligibleStocks, date);
  const [covered, uncovered] = partition(
    candidates.slice(LARGE_STOCK_COUNT),
    (candidate) => candidate.isCovered,
  );
  return [...candidates.slice(0, LARGE_STOCK_COUNT), ...covered, ...uncovered];
}

/** The codes of the pool among `scoredStocks`. The US pool goes by size alone. */
export function selectPool(scoredStocks: StockFacts[], region: Region, date: IsoDate): Set<string> {
  const candidates =
    region === 'KR'
      ? orderKoreanCandidates(scoredStocks, date)
      : listCandidates(scoredStocks, date);
  return new Set(candidates.slice(0, POOL_SIZE).map(({ code }) => code));
}
