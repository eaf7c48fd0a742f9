import type {
  DatedValue,
  MarketIndicators,
  PopularityRanking,
} from '@yukgak/functions/sources/marketHistory';
import { sort, sum } from 'd3-array';
import type { Company } from './company';
import { createMarketFlow } from './flows';
import { createRandom } from './random';
import { roundToDecimals, roundToMultiple } from './rounding';
import type { Timeline } from './timeline';

const FINAL_KOSPI_CLOSE = 4_200;
const MARKET_CAP_PER_POINT = 8e11;
const POPULARITY_RANKING_LENGTH = 100;

function createMeanRevertingSeries(
  { seed, indexSessions }: Timeline,
  name: string,
  { mean, deviation, marketBeta }: { mean: number; deviation: number; marketBeta: number },
): DatedValue[] {
  const random = createRandom(seed, name);
  let offset = 0;
  return indexSessions.map(({ date, marketReturn }) => {
    offset = 0.98 * offset + random.drawNormal(marketBeta * marketReturn, deviation);
    return { date, value: roundToDecimals(mean + offset, 2) };
  });
}

export function createIndicators(timeline: Timeline): MarketIndicators {
  const { seed, indexSessions } = timeline;
  const random = createRandom(seed, 'kospi');
  const totalReturn = sum(indexSessions, ({ marketReturn }) => marketReturn);
  let level = FINAL_KOSPI_CLOSE * random.drawUniform(0.95, 1.05) * Math.exp(-totalReturn);
  let logTurnover = 0;
  return {
    kospi: indexSessions.map(({ date, marketReturn }) => {
      level *= Math.exp(marketReturn);
      logTurnover = 0.9 * logTurnover + random.drawNormal(3 * marketReturn, 0.07);
      const marketCap = roundToMultiple(level * MARKET_CAP_PER_POINT, 1e6);
      const tradingValue = roundToMultiple(0.005 * Math.exp(logTurnover) * marketCap, 1e6);
      return { date, close: roundToDecimals(level, 2), tradingValue, marketCap };
    }),
    netBuying: indexSessions.map((session) => {
      const { date, foreign, institution } = createMarketFlow(seed, session);
      return { date, value: foreign + institution };
    }),
    creditSpread: createMeanRevertingSeries(timeline, 'creditSpread', {
      mean: 6.3,
      deviation: 0.02,
      marketBeta: -1,
    }),
    krwPerUsd: createMeanRevertingSeries(timeline, 'krwPerUsd', {
      mean: 1_400,
      deviation: 5,
      marketBeta: -300,
    }),
    newsSentiment: createMeanRevertingSeries(timeline, 'newsSentiment', {
      mean: 100,
      deviation: 1.2,
      marketBeta: 80,
    }),
  };
}

/** Large companies are the most viewed, with a lasting preference and a little daily noise. */
export function createPopularity(
  { seed, sessions }: Timeline,
  companies: Company[],
): PopularityRanking[] {
  const random = createRandom(seed, 'popularity');
  const candidates = companies
    .slice(0, 3 * POPULARITY_RANKING_LENGTH)
    .map(({ index, security }) => ({
      code: security.code,
      logRank: random.drawNormal(Math.log(index + 1), 0.8),
    }));
  return sessions.map(({ date }) => ({
    date,
    codes: sort(candidates, ({ logRank }) => random.drawNormal(logRank, 0.05))
      .slice(0, POPULARITY_RANKING_LENGTH)
      .map(({ code }) => code),
  }));
}
