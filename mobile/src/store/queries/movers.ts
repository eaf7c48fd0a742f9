import type { IsoDate } from '@yukgak/domain/dates';
import type { Region } from '@yukgak/domain/markets';

import type { DocumentQuery } from '../../services/database';

export function buildMoversQuery(region: Region, date: IsoDate, moverCount: number): DocumentQuery {
  return {
    collection: 'scoreDeltas',
    filters: [
      { field: 'region', operator: '==', value: region },
      { field: 'date', operator: '==', value: date },
      { field: 'moverRank', operator: '<=', value: moverCount },
    ],
    orderBy: [{ field: 'moverRank', direction: 'asc' }],
    limit: moverCount,
  };
}
