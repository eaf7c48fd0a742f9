import type { DailyPrice } from '@yukgak/functions/sources/marketHistory';
import {
  getShareCount,
  getSplitMultiple,
  isHalted,
  isListed,
  SPLIT_RATIO,
  type Company,
} from './company';
import { createRandom } from './random';
import { roundToDecimals, roundToKoreanTick } from './rounding';
import type { Timeline } from './timeline';

export function createPrices({ seed, region, sessions }: Timeline, company: Company): DailyPrice[] {
  const random = createRandom(seed, company.security.code, 'prices');
  const roundPrice = (price: number): number =>
    region === 'KR' ? roundToKoreanTick(price) : roundToDecimals(price, 2);
  const meanTurnover = random.drawUniform(0.002, 0.009);
  const prices: DailyPrice[] = [];
  let unsplitPrice = company.initialPrice;
  let close = roundPrice(unsplitPrice);

  for (const { date, marketReturn, industryReturns } of sessions) {
    if (!isListed(company, date)) continue;
    const splitMultiple = getSplitMultiple(company, date);
    const shareCount = getShareCount(company) * splitMultiple;
    const basePrice = date === company.splitDate ? Math.round(close / SPLIT_RATIO) : close;
    let volume = 0;
    if (!isHalted(company, date)) {
      const factorReturn = marketReturn + (industryReturns.get(company.security.industryId) ?? 0);
      const logReturn = company.beta * factorReturn + random.drawNormal(0, company.dailyVolatility);
      unsplitPrice *= Math.exp(logReturn);
      close = roundPrice(unsplitPrice / splitMultiple);
      const turnover = meanTurnover * random.drawUniform(0.5, 1.3) * (1 + 20 * Math.abs(logReturn));
      volume = Math.ceil(shareCount * turnover);
    }
    prices.push({
      date,
      close,
      basePrice,
      volume,
      tradingValue: Math.round(close * volume),
      marketCap: Math.round(close * shareCount),
    });
  }
  return prices;
}
