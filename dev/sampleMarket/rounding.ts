// Values are rounded to what the sources' wire formats carry, so that they survive HTTP unchanged.

/** 100 million KRW, the unit of consensus estimates. */
const EOK = 1e8;

const KOREAN_TICK_SIZES = [
  { maxPrice: 2_000, tickSize: 1 },
  { maxPrice: 5_000, tickSize: 5 },
  { maxPrice: 20_000, tickSize: 10 },
  { maxPrice: 50_000, tickSize: 50 },
  { maxPrice: 200_000, tickSize: 100 },
  { maxPrice: 500_000, tickSize: 500 },
];

/** Adding zero turns -0 into 0, which JSON cannot tell apart. */
export function roundToMultiple(value: number, unit: number): number {
  return Math.round(value / unit) * unit + 0;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount + 0;
}

export function roundToKoreanTick(price: number): number {
  const tickSize = KOREAN_TICK_SIZES.find(({ maxPrice }) => price < maxPrice)?.tickSize ?? 1_000;
  return roundToMultiple(price, tickSize);
}

/** The consensus provider writes 0 for "no estimate", so an estimate is never zero. */
export function roundEstimate(amount: number): number {
  return roundToMultiple(amount, EOK) || EOK;
}
