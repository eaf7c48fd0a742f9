import { addDays, type IsoDate } from '@yukgak/domain/dates';
import type { Filing } from '@yukgak/domain/documents/feeds';
import {
  MARKET_FLOW_CODE,
  type Industry,
  type InvestorFlow,
  type MarketIndex,
} from '@yukgak/domain/documents/market';
import type { RevisionCounts } from '@yukgak/domain/documents/scores';
import { sumFlows, type FlowAmounts } from '@yukgak/domain/investorFlows';
import { REGIONS, type Region } from '@yukgak/domain/markets';
import { group, max } from 'd3-array';
import { compact } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { createDayArchive } from '../publish/publishedDays';
import { summarizeIndustries } from '../scoring/industries';
import type { ScoredDay } from '../scoring/scoredDay';
import { getLatestCompleteWeek, readPublishedRegions, type PublishedRegion } from './publishedWeek';
import { buildStockWeeks, type StockMove, type StockWeek } from './stockWeeks';

export interface KoreanWeek {
  startIndex: MarketIndex | null;
  endIndex: MarketIndex | null;
  /** `change4w` holds the change over the week. */
  industries: Industry[];
  revisionCounts: RevisionCounts | null;
  /** Null unless every trading day's flow is published. */
  flows: FlowAmounts | null;
}

/** All that the reports of one week are written from. */
export interface MarketWeek {
  weekOf: IsoDate;
  endDate: IsoDate;
  stocks: Map<string, StockWeek>;
  filingsByCode: Map<string, Filing[]>;
  korea: KoreanWeek | null;
  /** The regions whose scores end before the week does. */
  delayedRegions: PublishedRegion[];
}

interface RegionDays {
  /** The last day before the week or, in the first week of history, its first day. */
  startDay: ScoredDay;
  endDay: ScoredDay;
  moveDates: IsoDate[];
  moves: StockMove[];
}

/** Reads one day at a time, because a scored day takes tens of megabytes. */
async function readRegionDays(
  firestore: Firestore,
  region: Region,
  weekOf: IsoDate,
): Promise<RegionDays | null> {
  const archive = createDayArchive(firestore, region);
  const recordedDates = await archive.listRecordedDates();
  const weekDates = recordedDates.filter((date) => date >= weekOf && date < addDays(weekOf, 7));
  const startDate = recordedDates.findLast((date) => date < weekOf) ?? weekDates[0];
  if (weekDates.length === 0 || !startDate) return null;

  async function readDay(date: IsoDate): Promise<ScoredDay> {
    const state = await archive.readState(date);
    if (!state) throw new Error(`The recorded day ${region} ${date} has no stored state.`);
    return state.day;
  }

  const startDay = await readDay(startDate);
  const moveDates = weekDates.filter((date) => date > startDate);
  let endDay = startDay;
  let moves: StockMove[] = [];
  for (const date of moveDates) {
    endDay = await readDay(date);
    moves = moves.concat(
      endDay.stocks.map(({ code, priceChange, change }) => ({ code, priceChange, change })),
    );
  }
  return { startDay, endDay, moveDates, moves };
}

async function readMarketFlows(
  firestore: Firestore,
  dates: IsoDate[],
): Promise<FlowAmounts | null> {
  if (dates.length === 0) return null;
  const snapshots = await firestore.getAll(
    ...dates.map((date) => firestore.doc(`investorFlow/${MARKET_FLOW_CODE}_${date}`)),
  );
  if (snapshots.some((snapshot) => !snapshot.exists)) return null;
  return sumFlows(snapshots.map((snapshot) => snapshot.data() as InvestorFlow));
}

async function summarizeKorea(
  firestore: Firestore,
  { startDay, endDay, moveDates }: RegionDays,
): Promise<KoreanWeek> {
  return {
    startIndex: startDay.marketIndex,
    endIndex: endDay.marketIndex,
    industries: summarizeIndustries(endDay, startDay),
    revisionCounts: endDay.revisionCounts,
    flows: await readMarketFlows(firestore, moveDates),
  };
}

/** Null when neither region has a recorded day in the week. */
export async function readMarketWeek(
  firestore: Firestore,
  weekOf: IsoDate,
): Promise<MarketWeek | null> {
  const regionDays = compact(
    await Promise.all(REGIONS.map((region) => readRegionDays(firestore, region, weekOf))),
  );
  const endDate = max(regionDays, ({ endDay }) => endDay.date);
  if (!endDate) return null;

  const stocks = regionDays.flatMap(({ startDay, endDay, moves }) =>
    buildStockWeeks(startDay, endDay, moves),
  );
  const koreanDays = regionDays.find(({ endDay }) => endDay.region === 'KR');
  const filings = await firestore
    .collection('filings')
    .where('date', '>=', weekOf)
    .where('date', '<=', endDate)
    .get();
  const publishedRegions = await readPublishedRegions(firestore);
  return {
    weekOf,
    endDate,
    stocks: new Map(stocks.map((stock) => [stock.code, stock])),
    filingsByCode: group(
      filings.docs.map((snapshot) => snapshot.data() as Filing),
      ({ code }) => code,
    ),
    korea: koreanDays ? await summarizeKorea(firestore, koreanDays) : null,
    delayedRegions: publishedRegions.filter((entry) => getLatestCompleteWeek(entry) < weekOf),
  };
}
