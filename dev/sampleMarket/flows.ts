import { MARKET_FLOW_CODE, type InvestorFlow } from '@yukgak/domain/documents/market';
import type { DailyPrice } from '@yukgak/functions/sources/marketHistory';
import { createRandom } from './random';
import { roundToMultiple } from './rounding';
import type { Session } from './timeline';

/** Foreigners and institutions buy on rising days; individuals take the other side. */
export function createMarketFlow(
  seed: number,
  { date, marketReturn }: Session,
): InvestorFlow & { foreign: number; institution: number } {
  const random = createRandom(seed, MARKET_FLOW_CODE, date);
  const foreign = roundToMultiple(random.drawNormal(4e13 * marketReturn, 3e11), 1e6);
  const institution = roundToMultiple(random.drawNormal(2e13 * marketReturn, 2.5e11), 1e6);
  const otherCorp = roundToMultiple(random.drawNormal(2e10, 4e10), 1e6);
  return {
    code: MARKET_FLOW_CODE,
    date,
    foreign,
    institution,
    individual: 0 - foreign - institution - otherCorp,
    otherCorp,
    isEstimated: false,
  };
}

/** Each amount is a whole number of shares times the close. */
export function createStockFlow(seed: number, code: string, price: DailyPrice): InvestorFlow {
  const { date, close, basePrice, volume } = price;
  const random = createRandom(seed, code, 'flow', date);
  const dailyReturn = close / basePrice - 1;
  const drawAmount = (mean: number, deviation: number): number =>
    roundToMultiple(random.drawNormal(mean, deviation) * volume * close, close);
  const foreign = drawAmount(2 * dailyReturn, 0.07);
  const institution = drawAmount(dailyReturn, 0.05);
  const otherCorp = drawAmount(0, 0.008);
  const individual = 0 - foreign - institution - otherCorp;
  return { code, date, foreign, institution, individual, otherCorp, isEstimated: true };
}
