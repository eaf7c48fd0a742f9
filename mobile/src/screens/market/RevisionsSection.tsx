import type { RevisionCounts } from '@yukgak/domain/documents/scores';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../app/routes';
import { RevisionCountsBar } from '../../components/market/RevisionCountsBar';
import { EmptySection } from './EmptySection';
import { SectionCard } from './SectionCard';

export function RevisionsSection({ counts }: { counts: RevisionCounts | null }): ReactElement {
  const { t } = useTranslation('revisions');
  const navigation = useAppNavigation();
  if (!counts) return <EmptySection title={t('title')} />;
  return (
    <SectionCard
      title={t('title')}
      note={t('comparison')}
      summary={t('countsSummary', counts)}
      onPress={() => navigation.navigate('Revisions')}
    >
      <RevisionCountsBar counts={counts} />
    </SectionCard>
  );
}
