import { getNextTradingDay, getPreviousTradingDay } from '@yukgak/domain/calendar';
import { addDays, getKoreanDate, getKoreanTime, type IsoDate } from '@yukgak/domain/dates';
import { createCsvSource } from '@yukgak/functions/sources/csv/createCsvSource';
import type { FeedSource, MarketSource } from '@yukgak/functions/sources/marketSource';
import type { DevSession } from '../control/protocol';
import { SetupError } from '../emulators/prerequisites';
import { createSampleSource } from '../sampleMarket/createSampleSource';

const SAMPLE_SEED = 6;
/** The sample runs this far past the seeded date, so the dev panel has days left to publish. */
const SAMPLE_FUTURE_DAY_COUNT = 10;
const MORNING_HOUR = 9;

export interface DevMarket {
  source: MarketSource & FeedSource;
  /** The newest date to publish at start. */
  seedDate: IsoDate;
  session: DevSession;
}

/** The offset that sets the clock to the morning on which the scores of `date` are read. */
export function getMorningClockOffset(date: IsoDate): number {
  return getKoreanTime(addDays(date, 1), MORNING_HOUR) - Date.now();
}

export function createSampleMarket(koreanStockCount?: number): DevMarket {
  const seedDate = getPreviousTradingDay('KR', getKoreanDate(Date.now()));
  const endDate = getNextTradingDay('KR', addDays(seedDate, SAMPLE_FUTURE_DAY_COUNT));
  const source = createSampleSource({ seed: SAMPLE_SEED, endDate, koreanStockCount });
  return { source, seedDate, session: { dataKind: 'sample', clockOffset: 0 } };
}

export async function createCsvMarket(directory: string): Promise<DevMarket> {
  const source = createCsvSource(directory);
  const seedDate = (await source.listTradingDates('KR')).at(-1);
  if (!seedDate) throw new SetupError(`${directory} holds no Korean prices.`);
  return {
    source,
    seedDate,
    session: { dataKind: 'csv', clockOffset: getMorningClockOffset(seedDate) },
  };
}
