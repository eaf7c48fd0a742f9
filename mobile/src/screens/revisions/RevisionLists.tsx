import type { IsoDate } from '@yukgak/domain/dates';
import type { Revision, RevisionCounts } from '@yukgak/domain/documents/scores';
import { TIER_LIMITS } from '@yukgak/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Disclaimer } from '../../components/Disclaimer';
import { LockedRow } from '../../components/LockedRow';
import { RevisionCountsBar } from '../../components/market/RevisionCountsBar';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { useFormat } from '../../components/useFormat';
import { mergeQueries } from '../../store/mergeQueries';
import { replaceQueryData } from '../../store/queryState';
import type { QueryState } from '../../store/queryState';
import { useRevisions } from '../../store/revisions';
import { useLimits } from '../../store/sessionHooks';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { List } from '../../ui/List';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { RevisionRow } from './RevisionRow';
import { RevisionsSkeleton } from './RevisionsSkeleton';

const LIST_DIRECTIONS = ['up', 'down'] as const;
const PRO_LIST_LENGTH = TIER_LIMITS.pro.revisionCount;

type ListItem =
  | { type: 'revision'; revision: Revision }
  | { type: 'title' | 'empty' | 'locked'; direction: (typeof LIST_DIRECTIONS)[number] };

function buildItems(revisions: Revision[], listLength: number): ListItem[] {
  return LIST_DIRECTIONS.flatMap((direction) => {
    const list = revisions.filter((revision) => revision.direction === direction);
    const items: ListItem[] = [
      { type: 'title', direction },
      ...list.map((revision) => ({ type: 'revision' as const, revision })),
    ];
    if (list.length === 0) items.push({ type: 'empty', direction });
    if (list.length === listLength && listLength < PRO_LIST_LENGTH)
      items.push({ type: 'locked', direction });
    return items;
  });
}

interface RevisionListsProps {
  date: IsoDate;
  counts: RevisionCounts;
  snapshotQuery: QueryState<unknown>;
}

export function RevisionLists({ date, counts, snapshotQuery }: RevisionListsProps): ReactElement {
  const { t } = useTranslation('revisions');
  const { formatDate } = useFormat();
  const { revisionCount } = useLimits();
  const listsQuery = useRevisions(date);
  const revisions = listsQuery.currentData;
  const query = replaceQueryData(mergeQueries([snapshotQuery, listsQuery]), revisions);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    switch (item.type) {
      case 'revision':
        return <RevisionRow revision={item.revision} />;
      case 'title':
        return <SectionLabel label={t(`lists.${item.direction}`)} trailing={formatDate(date)} />;
      case 'empty':
        return <Text color="muted">{t(`empty.${item.direction}`)}</Text>;
      case 'locked':
        return (
          <LockedRow label={t('locked', { listLength: PRO_LIST_LENGTH })} style={styles.locked} />
        );
    }
  }

  return (
    <>
      <OfflineBanner query={query} date={date} />
      <List
        data={revisions ? buildItems(revisions, revisionCount) : []}
        renderItem={renderItem}
        getItemType={({ type }) => type}
        keyExtractor={(item) =>
          item.type === 'revision' ? item.revision.code : `${item.type}-${item.direction}`
        }
        onRefresh={query.refetch}
        ListHeaderComponent={
          <Card style={styles.counts}>
            <RevisionCountsBar counts={counts} />
            <Text size={13} color="secondary">
              {t('explanation')}
            </Text>
          </Card>
        }
        ListEmptyComponent={
          <View style={styles.fallback}>
            <QueryFallback
              query={listsQuery}
              errorTitle={t('errorTitle')}
              skeleton={<RevisionsSkeleton />}
            />
          </View>
        }
        ListFooterComponent={revisions && <Disclaimer isFull />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  counts: { gap: spacing.md },
  locked: { marginTop: spacing.sm },
  fallback: { marginTop: spacing.xl },
});
