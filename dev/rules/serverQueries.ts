import type { QueryFilter } from '@yukgak/mobile/src/services/database';
import type { ScopedQuery } from './indexCoverage';

function createFilter(field: string, operator: '==' | '>' | '>=' | '<=' = '=='): QueryFilter {
  return { field, operator, value: null };
}

const DAY_FILTERS = [createFilter('region'), createFilter('date')];

/** Every filtered Admin SDK query, by its file in functions/src. The values are irrelevant. */
export const SERVER_QUERIES: Record<string, ScopedQuery[]> = {
  'alerts/pushDelivery.ts': [{ collection: 'alerts', filters: [createFilter('pushToken')] }],
  'alerts/sendScoreAlerts.ts': [{ collection: 'scoreDeltas', filters: DAY_FILTERS }],
  'alerts/triggeredAlerts.ts': [
    { collection: 'alerts', isCollectionGroup: true, filters: [createFilter('enabled')] },
  ],
  'billing/receipts.ts': [{ collection: 'receipts', filters: [createFilter('userId')] }],
  'digests/buildWeeklyDigests.ts': [
    { collection: 'entitlements', filters: [createFilter('expiresAt', '>')] },
  ],
  'digests/marketWeek.ts': [
    { collection: 'filings', filters: [createFilter('date', '>='), createFilter('date', '<=')] },
  ],
  'publish/writeRecords.ts': [
    { collection: 'revisions', filters: [createFilter('weekOf')] },
    { collection: 'dailyScores', filters: DAY_FILTERS },
    { collection: 'scoreDeltas', filters: DAY_FILTERS },
  ],
};
