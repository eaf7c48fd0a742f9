import { TIER_LIMITS } from '@yukgak/domain/limits';
import { sort } from 'd3-array';
import { hasCurrentScore, type ScoredStock } from './scoredDay';

function getCurrentRank(stock: ScoredStock | undefined): number | null {
  return stock && hasCurrentScore(stock) ? stock.score.rank : null;
}

/** The sharp movers' ranks by code: stocks ranked on both dates, by size of change, then by rank. */
export function rankMovers(
  stocks: ScoredStock[],
  previousStocks: Map<string, ScoredStock>,
): Map<string, number> {
  const candidates = stocks.flatMap((stock) => {
    const rank = getCurrentRank(stock);
    const magnitude = Math.abs(stock.change?.delta ?? 0);
    const wasRanked = getCurrentRank(previousStocks.get(stock.code)) !== null;
    return rank !== null && wasRanked && magnitude > 0
      ? [{ code: stock.code, rank, magnitude }]
      : [];
  });
  const movers = sort(
    candidates,
    (stock, other) => other.magnitude - stock.magnitude || stock.rank - other.rank,
  );
  return new Map(
    movers.slice(0, TIER_LIMITS.pro.moverCount).map(({ code }, index) => [code, index + 1]),
  );
}
