import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StockListSkeleton } from '../../components/StockListSkeleton';
import { radii, spacing } from '../../theme/tokens';
import { Skeleton } from '../../ui/Skeleton';

export function HomeSkeleton(): ReactElement {
  return (
    <StockListSkeleton isCardList rowCount={5}>
      <Skeleton height={72} radius={radii.lg} />
      <Skeleton width={112} style={styles.label} />
      <View style={styles.tiles}>
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} width="31.5%" height={62} radius={radii.lg} />
        ))}
      </View>
      <Skeleton width={72} style={styles.label} />
    </StockListSkeleton>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.md, marginBottom: spacing.sm },
  tiles: { flexDirection: 'row', justifyContent: 'space-between' },
});
