type FactTagId =
  | 'estimatesUp'
  | 'targetUp'
  | 'earningsBeat'
  | 'growthAccelerating'
  | 'revenueGrowth'
  | 'turnedProfitable'
  | 'lossNarrowed'
  | 'lowPer'
  | 'lowPbr'
  | 'lowDebt'
  | 'highProfitability'
  | 'steadyProfit'
  | 'belowTarget'
  | 'lowVolatility';

const WARNING_TAG_IDS = [
  'estimatesDown',
  'earningsMiss',
  'revenueDecline',
  'turnedLoss',
  'lossWidened',
  'lossMaking',
  'highDebt',
  'negativeEquity',
  'highVolatility',
  'administrativeIssue',
  'investmentCaution',
] as const;

export type TagId = FactTagId | (typeof WARNING_TAG_IDS)[number];

export function isWarningTag(tagId: TagId): boolean {
  return WARNING_TAG_IDS.some((warningTagId) => warningTagId === tagId);
}
