import { MARKET_FLOW_CODE } from '@yukgak/domain/documents/market';
import { LONGEST_FLOW_PERIOD } from '@yukgak/domain/investorFlows';
import { INDUSTRY_IDS } from '@yukgak/domain/markets';

import type { DocumentQuery } from '../../services/database';

export function buildMarketIndexQuery(tradingDayCount: number): DocumentQuery {
  return {
    collection: 'marketIndex',
    orderBy: [{ field: 'date', direction: 'desc' }],
    limit: tradingDayCount,
  };
}

export function buildIndustriesQuery(): DocumentQuery {
  return { collection: 'industries', limit: INDUSTRY_IDS.length };
}

export function buildMarketFlowQuery(): DocumentQuery {
  return {
    collection: 'investorFlow',
    filters: [{ field: 'code', operator: '==', value: MARKET_FLOW_CODE }],
    orderBy: [{ field: 'date', direction: 'desc' }],
    limit: LONGEST_FLOW_PERIOD,
  };
}
