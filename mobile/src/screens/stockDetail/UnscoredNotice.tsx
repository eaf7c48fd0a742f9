import type { StockDocument } from '@yukgak/domain/documents/stocks';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import HexagonIcon from 'lucide-react-native/icons/hexagon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../app/routes';
import { useOpenStock } from '../../components/useOpenStock';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';

/** Says why a stock has no score today: a banner over its last score, or a card if it has none. */
export function UnscoredNotice({ stock }: { stock: StockDocument }): ReactElement | null {
  const { t } = useTranslation(['stockDetail', 'stock', 'methodology']);
  const navigation = useAppNavigation();
  const openStock = useOpenStock();
  const { unscoredReason, commonShareCode, score } = stock;
  if (unscoredReason === null) return null;

  const reason = t(`stock:unscoredReasons.${unscoredReason}`);
  const message = t(`unscored.${unscoredReason}`);
  if (score) return <Banner icon={CirclePause} tone="warning" message={`${reason}. ${message}`} />;

  const action = commonShareCode
    ? { label: t('unscored.openCommonShare'), onPress: () => openStock(commonShareCode) }
    : { label: t('methodology:title'), onPress: () => navigation.navigate('Methodology') };
  return (
    <EmptyState
      icon={HexagonIcon}
      title={t('unscored.title', { reason })}
      message={message}
      action={action}
    />
  );
}
