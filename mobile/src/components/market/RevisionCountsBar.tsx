import type { RevisionCounts } from '@yukgak/domain/documents/scores';
import { formatNumber } from '@yukgak/domain/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createUseStyles } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { Text } from '../../ui/Text';

const DIRECTIONS = ['up', 'flat', 'down'] as const;

/** How many stocks had their estimates raised, left flat and cut, as figures over one divided bar. */
export function RevisionCountsBar({ counts }: { counts: RevisionCounts }): ReactElement {
  const { t } = useTranslation('revisions');
  const styles = useStyles();
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={t('countsSummary', counts)}
      style={styles.block}
    >
      <View style={styles.figures}>
        {DIRECTIONS.map((direction) => {
          const isFlat = direction === 'flat';
          const color = isFlat ? 'muted' : direction;
          return (
            <View key={direction} style={styles.figure}>
              <Text
                size={isFlat ? 12 : 17}
                weight={isFlat ? 'regular' : 'semibold'}
                mono
                color={color}
              >
                {formatNumber(counts[direction])}
              </Text>
              <Text size={12} color={color}>
                {t(`directions.${direction}`)}
              </Text>
            </View>
          );
        })}
      </View>
      <View style={styles.bar}>
        {DIRECTIONS.filter((direction) => counts[direction] > 0).map((direction) => (
          <View key={direction} style={[styles[direction], { flex: counts[direction] }]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  block: { gap: spacing.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  bar: { height: 10, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radii.pill },
  up: { backgroundColor: colors.up },
  flat: { backgroundColor: colors.surface3 },
  down: { backgroundColor: colors.down },
}));
