import type { ScreenerRow } from '@yukgak/domain/documents/screener';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StockPreview } from '../../app/routes';
import { StockRow } from '../../components/StockRow';
import { useFormat } from '../../components/useFormat';

interface SearchResultRowProps {
  row: ScreenerRow;
  onPress: (stock: StockPreview) => void;
}

/** A stock without a score gives the reason in place of its industry. */
export function SearchResultRow({ row, onPress }: SearchResultRowProps): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const { getIndustryName } = useFormat();
  const { code, market, industryId, unscoredReason } = row;
  const subtitle = [
    code,
    market === 'US' ? t('common:regions.US') : market,
    unscoredReason
      ? t(`unscoredReasons.${unscoredReason}`)
      : industryId && getIndustryName(industryId),
  ]
    .filter(Boolean)
    .join(' · ');
  return <StockRow stock={row} subtitle={subtitle} onPress={onPress} />;
}
