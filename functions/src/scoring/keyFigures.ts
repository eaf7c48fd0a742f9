import type { KeyFigures, QuarterResult } from '@yukgak/domain/documents/stocks';
import { getDebtRatio, getProfit, getReturnOnEquity, type Statements } from './facts/statements';
import { roundTo, toNullable } from './numbers';
import type { ListedStock } from './rankMarket';

const SHOWN_QUARTER_COUNT = 8;

/** Six decimals keep the screener small and exceed what any screen shows. */
function toFigure(value: number): number | null {
  return toNullable(roundTo(value, 6));
}

export function buildKeyFigures({ facts, values }: ListedStock): KeyFigures {
  return {
    marketCap: toNullable(facts.marketCap),
    earningsYield: toFigure(values.trailingEarningsYield),
    forwardEarningsYield: toFigure(values.forwardEarningsYield),
    bookYield: toFigure(values.bookYield),
    returnOnEquity: toFigure(getReturnOnEquity(facts.statements)),
    debtRatio: toFigure(getDebtRatio(facts.statements)),
    revenueGrowth: toFigure(values.revenueGrowth),
    targetPrice: toFigure(facts.targetPrice?.value ?? NaN),
  };
}

/** Oldest first. */
export function listQuarterResults(statements: Statements): QuarterResult[] {
  return statements.quarters
    .slice(0, SHOWN_QUARTER_COUNT)
    .map(
      (quarter, quarterIndex) =>
        quarter && {
          periodEnd: quarter.periodEnd,
          currency: quarter.currency,
          revenue: toNullable(quarter.revenue ?? NaN),
          profit: toNullable(getProfit(statements, quarterIndex)),
          profitMeasure: statements.profitMeasure,
        },
    )
    .filter((result) => result !== undefined)
    .reverse();
}
