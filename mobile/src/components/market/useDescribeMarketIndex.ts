import type { MarketIndex } from '@yukgak/domain/documents/market';
import { useTranslation } from 'react-i18next';

import { MARKET_INDEX_IDS } from './marketIndexSeries';
import { useBandName } from './useBandName';

/** Returns a function that words a day's readings: "Overheating 34 (Cool), Sentiment 58 (Neutral)". */
export function useDescribeMarketIndex(): (day: MarketIndex) => string {
  const { t } = useTranslation('stock');
  const getBandName = useBandName();
  return (day) =>
    MARKET_INDEX_IDS.map((indexId) => {
      const value = day[indexId];
      const band = getBandName(indexId, value);
      return `${t(`marketIndexes.${indexId}`)} ${value === null ? band : `${value} (${band})`}`;
    }).join(', ');
}
