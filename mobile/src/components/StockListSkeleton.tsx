import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { Hexagon } from './Hexagon';

interface StockListSkeletonProps {
  rowCount?: number;
  /** Matches bordered stock cards instead of `StockRow`. */
  isCardList?: boolean;
  /** Placeholders for what precedes the list. */
  children?: ReactNode;
}

export function StockListSkeleton({
  rowCount = 8,
  isCardList = false,
  children,
}: StockListSkeletonProps): ReactElement {
  const Row = isCardList ? Card : View;
  return (
    <SkeletonGroup style={isCardList && styles.cardList}>
      {children}
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={styles.row}>
          <Hexagon size={isCardList ? 46 : 38} />
          <View style={styles.lines}>
            <Skeleton width="50%" />
            <Skeleton width="28%" height={10} />
            {isCardList && <Skeleton width="85%" height={10} />}
          </View>
          <Skeleton width={32} height={26} />
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  cardList: { gap: spacing.sm },
  row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
