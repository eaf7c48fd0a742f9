import type { MarketIndex } from '@yukgak/domain/documents/market';
import { getMarketIndexBand } from '@yukgak/domain/marketIndexBands';
import { useTranslation } from 'react-i18next';

import { MARKET_INDEX_IDS } from './marketIndexSeries';

/** Returns a function that words a day's readings: "Overheating 34 (Cool), Sentiment 58 (Neutral)". */
export function useDescribeMarketIndex(): (day: MarketIndex) => string {
  const { t } = useTranslation(['stock', 'common']);
  return (day) =>
    MARKET_INDEX_IDS.map((indexId) => {
      const value = day[indexId];
      const reading =
        value === null
          ? t('common:noData')
          : `${value} (${t(`marketIndexBands.${indexId}.${getMarketIndexBand(value)}`)})`;
      return `${t(`marketIndexes.${indexId}`)} ${reading}`;
    }).join(', ');
}
