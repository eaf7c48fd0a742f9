import type { StockDocument } from '@yukgak/domain/documents/stocks';
import { formatNumber } from '@yukgak/domain/format';
import { PART_WEIGHTS } from '@yukgak/domain/parts';
import type { PartId } from '@yukgak/domain/parts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createUseStyles } from '../../theme/theme';
import { durations, spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { PartMetrics } from './PartMetrics';

interface PartBarProps {
  partId: PartId;
  value: number;
  isImputed: boolean;
  metrics: StockDocument['metrics'];
}

export function PartBar({ partId, value, isImputed, metrics }: PartBarProps): ReactElement {
  const { t } = useTranslation(['stockDetail', 'stock']);
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const name = t(`stock:parts.${partId}`);
  const weight = PART_WEIGHTS[partId];
  const points = formatNumber((weight * value) / 100, { fractionDigits: 2 });
  const summary = t('breakdown.partSummary', { name, value, weight, points });

  return (
    <View style={styles.part}>
      <Touchable
        accessibilityLabel={isImputed ? `${summary}. ${t('breakdown.imputed')}` : summary}
        accessibilityState={{ expanded: isExpanded }}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
        testID="part-bar"
      >
        <View style={styles.row}>
          <View style={styles.labels}>
            <Text weight="semibold">{name}</Text>
            <Text size={12} color="muted" mono>{`×${weight}% = ${points}`}</Text>
          </View>
          <Text
            size={15}
            weight="semibold"
            color={isImputed ? 'muted' : 'text'}
            mono
            align="right"
            style={styles.value}
          >
            {value}
          </Text>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} color="muted" />
        </View>
        <ProgressBar value={value} color={isImputed ? 'borderStrong' : 'scoreFill'} />
        {isImputed && (
          <Text size={12} color="muted">
            {t('breakdown.imputed')}
          </Text>
        )}
      </Touchable>
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(durations.normal)}>
          <PartMetrics partId={partId} metrics={metrics} />
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ colors, textScale }) => ({
  part: { borderBottomWidth: 1, borderBottomColor: colors.border },
  toggle: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  value: { minWidth: 28 * textScale },
}));
