import type { ScreenerRow } from '@yukgak/domain/documents/screener';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StockPreview } from '../../app/routes';
import { joinDetails } from '../../components/joinDetails';
import { StockRow } from '../../components/StockRow';
import { useFormatStanding } from '../../components/useFormatStanding';
import { useMarketName } from '../../components/useMarketName';

interface SearchResultRowProps {
  row: ScreenerRow;
  onPress: (stock: StockPreview) => void;
}

/** A stock without a score gives the reason in place of its rank. */
export function SearchResultRow({ row, onPress }: SearchResultRowProps): ReactElement {
  const { t } = useTranslation('stock');
  const getMarketName = useMarketName();
  const formatStanding = useFormatStanding();
  const { code, market, unscoredReason } = row;
  const standing = unscoredReason ? t(`unscoredReasons.${unscoredReason}`) : formatStanding(row);
  const subtitle = joinDetails(standing, getMarketName(market), code);
  return <StockRow stock={row} subtitle={subtitle} onPress={onPress} />;
}
