import type { Industry } from '@yukgak/domain/documents/market';
import { INDUSTRY_IDS, INDUSTRY_NAMES } from '@yukgak/domain/markets';
import { mean } from 'd3-array';
import { roundTo, toNullable } from './numbers';
import { hasCurrentScore, type ScoredDay } from './scoredDay';

function computeRoundedMean(values: (number | undefined)[]): number | null {
  return toNullable(roundTo(mean(values) ?? NaN, 1));
}

/**
 * The mean total of each industry's pool members. `earlierDay` is the scored day of four weeks
 * earlier, or null when there is none; `change4w` covers the members scored on both days.
 */
export function summarizeIndustries(day: ScoredDay, earlierDay: ScoredDay | null): Industry[] {
  const earlierStocks = earlierDay?.methodVersion === day.methodVersion ? earlierDay.stocks : [];
  const earlierTotals = new Map(
    earlierStocks.filter(hasCurrentScore).map((stock) => [stock.code, stock.score.total]),
  );
  const poolStocks = day.stocks.filter(hasCurrentScore).filter((stock) => stock.isInPool);

  return INDUSTRY_IDS.map((id) => {
    const members = poolStocks.filter((stock) => stock.industryId === id);
    const changes = members.map(({ code, score }) => {
      const earlierTotal = earlierTotals.get(code);
      return earlierTotal === undefined ? undefined : score.total - earlierTotal;
    });
    return {
      id,
      name: INDUSTRY_NAMES[id].en,
      nameKo: INDUSTRY_NAMES[id].ko,
      date: day.date,
      avgScore: computeRoundedMean(members.map((member) => member.score.total)),
      change4w: computeRoundedMean(changes),
      memberCount: members.length,
    };
  });
}
