import { listTradingDays } from '@yukgak/domain/calendar';
import { addDays, type IsoDate } from '@yukgak/domain/dates';
import { INDUSTRY_IDS, type IndustryId, type Region } from '@yukgak/domain/markets';
import { createRandom } from './random';

/** 120 sessions of lookback, and 160 that can be scored. */
const PRICE_SESSION_COUNT = 280;
/** The market indexes look back 870 sessions. */
const INDEX_SESSION_COUNT = 1_030;

export interface Session {
  date: IsoDate;
  marketReturn: number;
  industryReturns: Map<IndustryId | null, number>;
}

/** The trading sessions of one region and the factors that correlate its prices. */
export interface Timeline {
  seed: number;
  region: Region;
  endDate: IsoDate;
  /** The sessions for which securities have prices. */
  sessions: Session[];
  indexSessions: Session[];
}

export function createTimeline(seed: number, region: Region, endDate: IsoDate): Timeline {
  const random = createRandom(seed, region, 'factors');
  const dates = listTradingDays(region, {
    startDate: addDays(endDate, -2 * INDEX_SESSION_COUNT),
    endDate,
  }).slice(-INDEX_SESSION_COUNT);
  let logVolatility = 0;
  const indexSessions = dates.map((date): Session => {
    logVolatility = 0.96 * logVolatility + random.drawNormal(0, 0.08);
    return {
      date,
      marketReturn: random.drawNormal(0.0004, 0.009 * Math.exp(logVolatility)),
      industryReturns: new Map(INDUSTRY_IDS.map((id) => [id, random.drawNormal(0, 0.007)])),
    };
  });
  return {
    seed,
    region,
    endDate,
    sessions: indexSessions.slice(-PRICE_SESSION_COUNT),
    indexSessions,
  };
}
