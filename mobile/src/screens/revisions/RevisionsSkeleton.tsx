import { TIER_LIMITS } from '@yukgak/domain/limits';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { Skeleton } from '../../ui/Skeleton';
import { SkeletonGroup } from '../../ui/SkeletonGroup';

export function RevisionsSkeleton({ hasCounts = false }: { hasCounts?: boolean }): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      {hasCounts && <Skeleton height={120} radius={radii.lg} />}
      {Array.from({ length: TIER_LIMITS.free.revisionCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.lines}>
            <Skeleton width="45%" />
            <Skeleton width="35%" height={10} />
          </View>
          <Skeleton width={56} height={16} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.sm },
});
