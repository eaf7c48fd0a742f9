import { LONGEST_FLOW_PERIOD } from '@yukgak/domain/investorFlows';

import type { DocumentQuery } from '../../services/database';

const RECENT_NEWS_COUNT = 5;

export function buildNewsQuery(code: string): DocumentQuery {
  return {
    collection: 'news',
    filters: [{ field: 'code', operator: '==', value: code }],
    orderBy: [{ field: 'publishedAt', direction: 'desc' }],
    limit: RECENT_NEWS_COUNT,
  };
}

export function buildStockFlowsQuery(code: string): DocumentQuery {
  return {
    collection: 'investorFlow',
    filters: [{ field: 'code', operator: '==', value: code }],
    orderBy: [{ field: 'date', direction: 'desc' }],
    limit: LONGEST_FLOW_PERIOD,
  };
}
