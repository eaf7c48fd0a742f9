import { PART_IDS } from '@yukgak/domain/parts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hexagon } from '../../components/Hexagon';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Skeleton } from '../../ui/Skeleton';
import { SkeletonGroup } from '../../ui/SkeletonGroup';

/** `hasPreview` omits the name and the score card, which the preview has already drawn. */
export function DetailSkeleton({ hasPreview }: { hasPreview: boolean }): ReactElement {
  return (
    <SkeletonGroup style={styles.page}>
      {!hasPreview && (
        <>
          <Skeleton width="55%" height={22} />
          <Skeleton width="40%" />
          <Card style={styles.scoreCard}>
            <Skeleton width={88} height={56} />
            <Hexagon size={124} />
          </Card>
        </>
      )}
      <Skeleton width="35%" style={styles.label} />
      <Card style={styles.parts}>
        {PART_IDS.map((partId) => (
          <View key={partId} style={styles.page}>
            <Skeleton width="45%" />
            <Skeleton height={6} />
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.md },
  scoreCard: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xl,
  },
  label: { marginTop: spacing.sm },
  parts: { gap: spacing.xl },
});
