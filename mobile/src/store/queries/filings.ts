import type { IsoDate } from '@yukgak/domain/dates';
import type { Filing, FilingType } from '@yukgak/domain/documents/feeds';
import type { Region } from '@yukgak/domain/markets';

import type { DocumentQuery, QueryFilter } from '../../services/database';
import { splitInValues } from './paging';
import type { PageCursor } from './paging';

const PAGE_SIZE = 30;
const RECENT_FILING_COUNT = 5;

export type FilingScope =
  { kind: 'pool' | 'all'; region: Region } | { kind: 'stocks'; codes: readonly string[] };

export interface FilingCriteria {
  scope: FilingScope;
  type: FilingType | null;
  /** The first day of the tier's window; null for the full period. */
  startDate: IsoDate | null;
}

export function getFilingCursor({ date, receiptNo }: Filing): PageCursor {
  return [date, receiptNo];
}

function buildFilingQuery(
  filters: QueryFilter[],
  startDate: IsoDate | null,
  limit: number,
): DocumentQuery {
  return {
    collection: 'filings',
    filters:
      startDate === null
        ? filters
        : [...filters, { field: 'date', operator: '>=', value: startDate }],
    orderBy: [
      { field: 'date', direction: 'desc' },
      { field: 'receiptNo', direction: 'desc' },
    ],
    limit,
  };
}

/** One list of filters per query that the scope needs. */
function buildScopeFilters(scope: FilingScope): QueryFilter[][] {
  if (scope.kind === 'stocks') {
    return splitInValues(scope.codes).map((codes) => [
      { field: 'code', operator: 'in', value: codes },
    ]);
  }
  const regionFilter: QueryFilter = { field: 'region', operator: '==', value: scope.region };
  return scope.kind === 'pool'
    ? [[regionFilter, { field: 'isInPool', operator: '==', value: true }]]
    : [[regionFilter]];
}

export function buildFilingPageQueries(
  { scope, type, startDate }: FilingCriteria,
  cursor: PageCursor | null,
): DocumentQuery[] {
  const typeFilters: QueryFilter[] =
    type === null ? [] : [{ field: 'type', operator: '==', value: type }];
  return buildScopeFilters(scope).map((scopeFilters) => ({
    ...buildFilingQuery([...scopeFilters, ...typeFilters], startDate, PAGE_SIZE),
    startAfter: cursor ?? undefined,
  }));
}

export function buildRecentFilingsQuery(code: string, startDate: IsoDate | null): DocumentQuery {
  return buildFilingQuery(
    [{ field: 'code', operator: '==', value: code }],
    startDate,
    RECENT_FILING_COUNT,
  );
}
