import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../store/connectivitySlice';
import type { QueryState } from '../../store/queryState';
import { radii, spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Skeleton } from '../../ui/Skeleton';
import { SkeletonGroup } from '../../ui/SkeletonGroup';
import { Text } from '../../ui/Text';
import { SectionCard } from './SectionCard';

interface SectionQueryViewProps<TData> {
  title: string;
  query: QueryState<TData>;
  skeletonHeight: number;
  children: (data: TData) => ReactNode;
}

/** Keeps a section's titled card in place while it loads or after it fails. */
export function SectionQueryView<TData>({
  title,
  query,
  skeletonHeight,
  children,
}: SectionQueryViewProps<TData>): ReactNode {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();
  if (query.currentData !== undefined) return children(query.currentData);
  return (
    <SectionCard title={title}>
      {query.isError ? (
        <View style={styles.error}>
          <Text size={13} color="muted" style={styles.message}>
            {t(isOnline ? 'error.title' : 'offline.title')}
          </Text>
          <Button
            label={t('retry')}
            accessibilityLabel={`${t('retry')}, ${title}`}
            variant="secondary"
            size="small"
            onPress={query.refetch}
          />
        </View>
      ) : (
        <SkeletonGroup>
          <Skeleton height={skeletonHeight} radius={radii.md} />
        </SkeletonGroup>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
