import { addDays } from '@yukgak/domain/dates';
import { FILING_TYPES } from '@yukgak/domain/documents/feeds';
import { TIER_LIMITS, type Tier } from '@yukgak/domain/limits';
import type { DocumentQuery } from '@yukgak/mobile/src/services/database';
import {
  buildFilingPageQueries,
  buildRecentFilingsQuery,
  type FilingScope,
} from '@yukgak/mobile/src/store/queries/filings';
import {
  buildIndustriesQuery,
  buildMarketFlowQuery,
  buildMarketIndexQuery,
} from '@yukgak/mobile/src/store/queries/market';
import { buildMoversQuery } from '@yukgak/mobile/src/store/queries/movers';
import { buildRevisionsQuery } from '@yukgak/mobile/src/store/queries/revisions';
import { buildNewsQuery, buildStockFlowsQuery } from '@yukgak/mobile/src/store/queries/stockFeeds';
import { buildTimelinePageQueries } from '@yukgak/mobile/src/store/queries/timeline';
import {
  buildAlertsQuery,
  buildDigestsQuery,
  buildNotificationsQuery,
  buildWatchItemsQuery,
} from '@yukgak/mobile/src/store/queries/userDocuments';

export const TODAY = '2026-12-01';
const CODE = '005930';
const WATCHED_CODES = Array.from({ length: 31 }, (_, index) => String(index).padStart(6, '0'));
const FILING_SCOPES: FilingScope[] = [
  { kind: 'pool', region: 'KR' },
  { kind: 'all', region: 'US' },
  { kind: 'stocks', codes: WATCHED_CODES },
];

/** Every shape of query that the app sends for a user of `tier`, by the name of its builder. */
export function listAppQueries(tier: Tier, uid: string): Record<string, DocumentQuery[]> {
  const limits = TIER_LIMITS[tier];
  const startDate = limits.filingDayCount === null ? null : addDays(TODAY, -limits.filingDayCount);
  const sharedQueries = {
    buildFilingPageQueries: FILING_SCOPES.flatMap((scope) =>
      [null, FILING_TYPES.risk].flatMap((type) =>
        buildFilingPageQueries({ scope, type, startDate }, [TODAY, '1']),
      ),
    ),
    buildRecentFilingsQuery: [buildRecentFilingsQuery(CODE, startDate)],
    buildIndustriesQuery: [buildIndustriesQuery()],
    buildMarketFlowQuery: [buildMarketFlowQuery()],
    buildMarketIndexQuery: [buildMarketIndexQuery(limits.historyDayCount)],
    buildRevisionsQuery: [buildRevisionsQuery(TODAY, limits.revisionCount)],
    buildNewsQuery: [buildNewsQuery(CODE)],
    buildAlertsQuery: [buildAlertsQuery(uid)],
    buildNotificationsQuery: [buildNotificationsQuery(uid)],
    buildWatchItemsQuery: [buildWatchItemsQuery(uid)],
  };
  if (tier === 'free') return sharedQueries;
  return {
    ...sharedQueries,
    buildMoversQuery: [buildMoversQuery('KR', TODAY, limits.moverCount)],
    buildStockFlowsQuery: [buildStockFlowsQuery(CODE)],
    buildTimelinePageQueries: buildTimelinePageQueries(
      { codes: WATCHED_CODES, startDate: TODAY },
      null,
    ),
    buildDigestsQuery: [buildDigestsQuery(uid, null)],
  };
}
