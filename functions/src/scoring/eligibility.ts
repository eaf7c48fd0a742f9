import type { IsoDate } from '@yukgak/domain/dates';
import type { RiskFlag, UnscoredReason } from '@yukgak/domain/documents/stocks';
import { PART_IDS } from '@yukgak/domain/parts';
import type { StockFacts } from './facts/stockFacts';
import type { MetricValues } from './metricValues';
import { listImputedParts } from './poolDistributions';

const MINIMUM_CLOSE_COUNT = 20;
const MINIMUM_MEASURED_PART_COUNT = 4;

/** Null for a stock that is scored on `date`. */
export function getUnscoredReason(
  { security, lastPrice, priceWindow }: StockFacts,
  values: MetricValues,
  date: IsoDate,
): UnscoredReason | null {
  if (security.delistedDate !== null && security.delistedDate <= date) return 'delisted';
  if (security.kind !== 'commonShare') return security.kind;
  if (!lastPrice) return 'insufficientData';
  if (lastPrice.date !== date || lastPrice.volume === 0) return 'halted';
  if (priceWindow.lastIndex + 1 < MINIMUM_CLOSE_COUNT) return 'newListing';
  const measuredPartCount = PART_IDS.length - listImputedParts(values).length;
  return measuredPartCount < MINIMUM_MEASURED_PART_COUNT ? 'insufficientData' : null;
}

export function listRiskFlags({ security, statements }: StockFacts): RiskFlag[] {
  const flags: RiskFlag[] = security.exchangeFlag ? [security.exchangeFlag] : [];
  if ((statements.balanceSheet?.totalEquity ?? NaN) <= 0) flags.push('negativeEquity');
  return flags;
}
