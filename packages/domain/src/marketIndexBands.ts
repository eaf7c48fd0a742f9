export type MarketIndexBand = 'veryLow' | 'low' | 'middle' | 'high' | 'veryHigh';

/** The bands are 0–19, 20–39, 40–60, 61–80 and 81–100. */
export function getMarketIndexBand(value: number): MarketIndexBand {
  if (value < 20) return 'veryLow';
  if (value < 40) return 'low';
  if (value <= 60) return 'middle';
  return value <= 80 ? 'high' : 'veryHigh';
}
