import type { IsoDate } from '@yukgak/domain/dates';
import type { ScoreDelta } from '@yukgak/domain/documents/scores';

import type { DocumentQuery } from '../../services/database';
import { splitInValues } from './paging';
import type { PageCursor } from './paging';

const PAGE_SIZE = 30;

export interface TimelineCriteria {
  codes: readonly string[];
  startDate: IsoDate;
}

export function getTimelineCursor({ date, code }: ScoreDelta): PageCursor {
  return [date, `${code}_${date}`];
}

export function buildTimelinePageQueries(
  { codes, startDate }: TimelineCriteria,
  cursor: PageCursor | null,
): DocumentQuery[] {
  return splitInValues(codes).map((codeGroup) => ({
    collection: 'scoreDeltas',
    filters: [
      { field: 'code', operator: 'in', value: codeGroup },
      { field: 'date', operator: '>=', value: startDate },
    ],
    orderBy: [
      { field: 'date', direction: 'desc' },
      { field: '__name__', direction: 'desc' },
    ],
    limit: PAGE_SIZE,
    startAfter: cursor ?? undefined,
  }));
}
