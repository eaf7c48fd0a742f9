import {
  buildBalanceSheet,
  buildEstimates,
  buildMarket,
  buildPeers,
  buildPrices,
  buildStock,
  changeLastPrice,
  repeatClose,
} from '../../scoring/testing/buildMarket';
import type { MarketHistory } from '../../sources/marketHistory';

export const WEEK_OF = '2026-11-23';
export const START_DATE = '2026-11-20';
export const END_DATE = '2026-11-27';

/**
 * During the week, an amended balance sheet takes `A` from the least sound stock to the soundest,
 * and its estimate turns to a profit. On Friday `HALTED` stops trading and `SPLIT` splits two for one.
 */
export function buildWeekMarket(peerCount: number, nameOfA = 'Company A'): MarketHistory {
  const prices = buildPrices(repeatClose(1000), { endDate: END_DATE });
  return buildMarket([
    buildStock('A', {
      name: nameOfA,
      prices,
      balanceSheets: [
        buildBalanceSheet({ totalEquity: 1000 }),
        buildBalanceSheet({ totalEquity: 9000, totalLiabilities: 1000, filedDate: '2026-11-25' }),
      ],
      estimates: [
        buildEstimates('2026-10-30', { '2026-12-31': -2e9 }),
        buildEstimates(END_DATE, { '2026-12-31': 3e9 }),
      ],
    }),
    buildStock('HALTED', { prices: changeLastPrice(prices, { volume: 0 }) }),
    buildStock('SPLIT', { prices: changeLastPrice(prices, { basePrice: 500, close: 495 }) }),
    ...buildPeers(peerCount, () => ({ prices })),
  ]);
}
