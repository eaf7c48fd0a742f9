import type { IsoDate } from '@yukgak/domain/dates';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../app/routes';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { useFormat } from '../../components/useFormat';
import { useGetDigestQuery } from '../../store/digests';
import { spacing } from '../../theme/tokens';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Skeleton } from '../../ui/Skeleton';
import { SkeletonGroup } from '../../ui/SkeletonGroup';
import { ReportHeading } from './ReportHeading';
import { buildReportRows } from './reportRows';
import { ReportRowView } from './ReportRowView';

export function Report({ uid, weekOf }: { uid: string; weekOf: IsoDate }): ReactElement {
  const { t } = useTranslation('digests');
  const { localize } = useFormat();
  const navigation = useAppNavigation();
  const query = useGetDigestQuery({ uid, weekOf });
  const digest = query.currentData;
  const markdown = digest ? localize(digest.reportMd, digest.reportMdKo) : null;
  const rows = useMemo(() => (markdown === null ? [] : buildReportRows(markdown)), [markdown]);

  return (
    <>
      <OfflineBanner query={query} />
      <List
        data={rows}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <ReportRowView row={item} />}
        onRefresh={query.refetch}
        ListHeaderComponent={digest && <ReportHeading digest={digest} />}
        ListEmptyComponent={
          <QueryView query={query} skeleton={<ReportSkeleton />} errorTitle={t('reportErrorTitle')}>
            {() => (
              <EmptyState
                icon={Newspaper}
                title={t('missing.title')}
                action={{ label: t('missing.action'), onPress: () => navigation.popTo('Digests') }}
              />
            )}
          </QueryView>
        }
      />
    </>
  );
}

function ReportSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width="60%" height={26} />
      <Skeleton />
      <Skeleton width="80%" />
      <Skeleton height={160} />
      <Skeleton width="45%" height={18} />
      <Skeleton />
      <Skeleton width="70%" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
