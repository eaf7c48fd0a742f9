import type { Industry } from '@yukgak/domain/documents/market';
import { getHeatLevel } from '@yukgak/domain/industryMap';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createUseStyles, useTheme } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { Text } from '../../ui/Text';
import { ChangeText } from '../ChangeText';
import { useFormat } from '../useFormat';
import { formatAverageScore } from './useDescribeIndustry';

interface IndustryTileProps {
  industry: Industry;
  /** Puts the figures on one line, for a preview. */
  isCompact?: boolean;
}

/** Coloured by the average score; the badge is the change over four weeks. */
export function IndustryTile({ industry, isCompact = false }: IndustryTileProps): ReactElement {
  const { heat } = useTheme();
  const styles = useStyles();
  const { getIndustryName } = useFormat();
  const heatLevel = getHeatLevel(industry.avgScore);
  const color = heatLevel === heat.length - 1 ? 'onScoreFill' : 'text';
  return (
    <View
      style={[
        styles.tile,
        isCompact ? styles.compactTile : styles.fullTile,
        { backgroundColor: heat[heatLevel] },
      ]}
    >
      <Text
        size={isCompact ? 11 : 12}
        weight="semibold"
        color={color}
        numberOfLines={isCompact ? 1 : undefined}
      >
        {getIndustryName(industry.id)}
      </Text>
      <View style={isCompact ? styles.compactFigures : styles.fullFigures}>
        <Text size={isCompact ? 15 : 20} weight="semibold" mono color={color}>
          {formatAverageScore(industry.avgScore)}
        </Text>
        {industry.change4w !== null && (
          <View style={styles.badge}>
            <ChangeText value={industry.change4w} fractionDigits={1} size={11} weight="semibold" />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  tile: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xs, borderRadius: radii.md },
  fullTile: { minHeight: 104, padding: 10 },
  compactTile: { padding: spacing.sm },
  fullFigures: { alignItems: 'flex-start' },
  compactFigures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  badge: {
    paddingVertical: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.surface1,
  },
}));
