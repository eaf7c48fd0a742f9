import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotPublishedState } from '../../components/NotPublishedState';
import { QueryView } from '../../components/QueryView';
import { useHomeSnapshot } from '../../store/homeSnapshots';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { RevisionLists } from './RevisionLists';
import { RevisionsSkeleton } from './RevisionsSkeleton';

export function RevisionsScreen(): ReactElement {
  const { t } = useTranslation('revisions');
  // The snapshot holds the counts, and the date whose lists are read.
  const snapshotQuery = useHomeSnapshot('KR');
  const snapshot = snapshotQuery.currentData;

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      {snapshot?.revisionCounts ? (
        <RevisionLists
          date={snapshot.date}
          counts={snapshot.revisionCounts}
          snapshotQuery={snapshotQuery}
        />
      ) : (
        <ScrollContent onRefresh={snapshotQuery.refetch}>
          <QueryView
            query={snapshotQuery}
            errorTitle={t('errorTitle')}
            skeleton={<RevisionsSkeleton hasCounts />}
          >
            {() => <NotPublishedState onRetry={snapshotQuery.refetch} />}
          </QueryView>
        </ScrollContent>
      )}
    </Screen>
  );
}
