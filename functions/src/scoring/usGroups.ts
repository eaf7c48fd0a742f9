import type { UsGroup } from '@yukgak/domain/markets';
import { CARD_COUNT } from '@yukgak/domain/parts';
import { sort } from 'd3-array';
import { uniq } from 'es-toolkit';
import type { RatedStock } from './rankMarket';

const GROUP_SIZE = CARD_COUNT / 2;

/**
 * The group of each US card, by code. Trading value fills in where `popularCodes` runs out.
 * `stocks` is in rank order, which settles ties.
 */
export function assignUsGroups(stocks: RatedStock[], popularCodes: string[]): Map<string, UsGroup> {
  const getCode = (stock: RatedStock): string => stock.security.code;
  const codesByTradingValue = sort(
    stocks,
    ({ facts }) => -(facts.lastPrice?.tradingValue ?? 0),
  ).map(getCode);
  const scoredCodes = new Set(codesByTradingValue);
  const popular = uniq([
    ...popularCodes.filter((code) => scoredCodes.has(code)),
    ...codesByTradingValue,
  ]).slice(0, GROUP_SIZE);

  const remaining = stocks.filter((stock) => stock.isInPool && !popular.includes(getCode(stock)));
  const quality = sort(remaining, ({ parts }) => -(parts.soundness + parts.qAccel))
    .slice(0, GROUP_SIZE)
    .map(getCode);

  return new Map<string, UsGroup>([
    ...popular.map((code) => [code, 'popular'] as const),
    ...quality.map((code) => [code, 'quality'] as const),
  ]);
}
