import type { IndustryId } from '@yukgak/domain/markets';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../app/routes';
import { IndustryLeaders } from './IndustryLeaders';
import { LinkCard } from './LinkCard';
import { SummarySheet } from './SummarySheet';

export function IndustrySearchSection(): ReactElement {
  const { t } = useTranslation('market');
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('industrySearch.title');

  function openIndustry(industryId: IndustryId): void {
    setIsSheetOpen(false);
    navigation.navigate('IndustrySearch', { industryId });
  }

  return (
    <>
      <LinkCard title={title} onPress={() => setIsSheetOpen(true)} />
      <SummarySheet
        isOpen={isSheetOpen}
        title={title}
        description={t('industrySearch.summary')}
        fullScreen="IndustrySearch"
        onClose={() => setIsSheetOpen(false)}
      >
        <IndustryLeaders onPress={openIndustry} />
      </SummarySheet>
    </>
  );
}
