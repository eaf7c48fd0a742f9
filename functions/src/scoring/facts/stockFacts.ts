import type { IsoDate } from '@yukgak/domain/dates';
import type {
  DailyPrice,
  DatedValue,
  Security,
  SecurityHistory,
} from '../../sources/marketHistory';
import { requirePositive } from '../numbers';
import { combineSplits, listSplits, type Split } from '../splitBasis';
import { findSnapshot } from './datedSeries';
import { selectEstimates, type Estimates } from './estimates';
import { selectPerShareValues, type PerShareValues } from './perShareValues';
import { getPriceWindow, type PriceWindow } from './prices';
import type { ScoringDates } from './scoringDates';
import { selectStatements, type Statements } from './statements';

/** What was public about one security on the scoring date, on that date's split basis. */
export interface StockFacts {
  history: SecurityHistory;
  security: Security;
  splits: Split[];
  priceWindow: PriceWindow;
  lastPrice: DailyPrice | undefined;
  close: number;
  marketCap: number;
  statements: Statements;
  perShare: PerShareValues;
  estimates: Estimates | undefined;
  targetPrice: DatedValue | undefined;
  targetPriceFourWeeksAgo: DatedValue | undefined;
}

function adjustTargetPrice(
  target: DatedValue | undefined,
  splits: Split[],
  date: IsoDate,
): DatedValue | undefined {
  if (!target || !(target.value > 0)) return undefined;
  return { date: target.date, value: target.value * combineSplits(splits, target.date, date) };
}

export function collectStockFacts(history: SecurityHistory, dates: ScoringDates): StockFacts {
  const { security, prices } = history;
  // Portals repeat a company's consensus on its preferred shares, to which it does not apply.
  const { estimates, targetPrices } =
    security.kind === 'preferredShare' ? { estimates: [], targetPrices: [] } : history;
  const splits = listSplits(prices);
  const priceWindow = getPriceWindow(prices, dates.date);
  const lastPrice = prices[priceWindow.lastIndex];
  const statements = selectStatements(history, dates);
  const reportedPeriodEnd = statements.quarters[0]?.periodEnd ?? dates.oldestPeriodEnd;

  return {
    history,
    security,
    splits,
    priceWindow,
    lastPrice,
    close: lastPrice?.close ?? NaN,
    marketCap: requirePositive(lastPrice?.marketCap ?? NaN),
    statements,
    perShare: selectPerShareValues(history.perShareFigures, splits, dates),
    estimates: selectEstimates(
      estimates,
      { reportedPeriodEnd, isFinancial: security.isFinancial },
      dates,
    ),
    targetPrice: adjustTargetPrice(findSnapshot(targetPrices, dates.current), splits, dates.date),
    targetPriceFourWeeksAgo: adjustTargetPrice(
      findSnapshot(targetPrices, dates.fourWeeksAgo),
      splits,
      dates.date,
    ),
  };
}
