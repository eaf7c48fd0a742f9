import { getMarketIndexBand } from '@yukgak/domain/marketIndexBands';
import type { MarketIndexId } from '@yukgak/domain/documents/market';
import { useTranslation } from 'react-i18next';

/** Returns a function that names the band of an index value, such as "Cool". */
export function useBandName(): (indexId: MarketIndexId, value: number | null) => string {
  const { t } = useTranslation('stock');
  return (indexId, value) =>
    t(value === null ? 'noBand' : `marketIndexBands.${indexId}.${getMarketIndexBand(value)}`);
}
