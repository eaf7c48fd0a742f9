import { buildStockLink } from '@yukgak/domain/deepLinks';
import type { StockDocument } from '@yukgak/domain/documents/stocks';
import Columns2 from 'lucide-react-native/icons/columns-2';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { useAppNavigation } from '../../app/routes';
import type { StockPreview } from '../../app/routes';
import { AlertButton } from '../../components/account/AlertButton';
import { WatchButton } from '../../components/account/WatchButton';
import { useFormat } from '../../components/useFormat';
import { IconButton } from '../../ui/IconButton';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { showToast } from '../../ui/toast';

interface DetailHeaderProps {
  /** While undefined, the header has no actions. */
  preview: StockPreview | undefined;
  stock: StockDocument | undefined;
  /** The name takes the space of Compare and Share once it has scrolled out of the page. */
  isTitleVisible: boolean;
}

export function DetailHeader({ preview, stock, isTitleVisible }: DetailHeaderProps): ReactElement {
  const { t } = useTranslation('stockDetail');
  const { getName, localize, formatDate } = useFormat();
  const navigation = useAppNavigation();
  if (!preview) return <ScreenHeader />;

  const { code } = preview;
  const name = getName(preview);

  function buildShareMessage(): string {
    const link = buildStockLink(code);
    if (!stock?.score) return t('share.unscored', { name, link });
    const { total, date, summary, summaryKo } = stock.score;
    return t('share.scored', {
      name,
      link,
      total,
      date: formatDate(date),
      summary: localize(summary, summaryKo),
    });
  }

  function shareStock(): void {
    Share.share({ message: buildShareMessage() }).catch(() => showToast(t('share.failed')));
  }

  const actions = (
    <>
      {!isTitleVisible && (
        <>
          <IconButton
            icon={Columns2}
            accessibilityLabel={t('compare')}
            onPress={() => navigation.navigate('Compare', { codes: [code] })}
          />
          <IconButton icon={ShareIcon} accessibilityLabel={t('share.label')} onPress={shareStock} />
        </>
      )}
      <AlertButton code={code} name={name} />
      <WatchButton code={code} />
    </>
  );
  return <ScreenHeader title={isTitleVisible ? name : undefined} actions={actions} />;
}
