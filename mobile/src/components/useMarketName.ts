import type { Market } from '@yukgak/domain/markets';
import { useTranslation } from 'react-i18next';

/** Returns a function that names a market. Korean investors write KOSPI and KOSDAQ as they are. */
export function useMarketName(): (market: Market) => string {
  const { t } = useTranslation('common');
  return (market) => (market === 'US' ? t('regions.US') : market);
}
