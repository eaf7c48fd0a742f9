import type { IsoDate } from '@yukgak/domain/dates';

import type { DocumentQuery } from '../../services/database';

/** Reads the up and down lists together; each holds at most `listLength` stocks. */
export function buildRevisionsQuery(date: IsoDate, listLength: number): DocumentQuery {
  return {
    collection: 'revisions',
    filters: [
      { field: 'date', operator: '==', value: date },
      { field: 'listRank', operator: '<=', value: listLength },
    ],
    orderBy: [{ field: 'listRank', direction: 'asc' }],
    limit: 2 * listLength,
  };
}
