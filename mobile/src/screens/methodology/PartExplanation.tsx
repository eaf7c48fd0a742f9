import { getPartMetricIds, METRICS } from '@yukgak/domain/metrics';
import type { MetricId } from '@yukgak/domain/metrics';
import { PART_WEIGHTS } from '@yukgak/domain/parts';
import type { PartId } from '@yukgak/domain/parts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createUseStyles } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { RowContent } from '../../ui/RowContent';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export function PartExplanation({ partId }: { partId: PartId }): ReactElement {
  const { t } = useTranslation(['methodology', 'stock']);
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const name = t(`stock:parts.${partId}`);
  const question = t(`partQuestions.${partId}`);
  const weight = PART_WEIGHTS[partId];

  return (
    <View>
      <Touchable
        accessibilityLabel={t('partLabel', { name, weight })}
        accessibilityHint={question}
        accessibilityState={{ expanded: isExpanded }}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <RowContent title={name} subtitle={question}>
          <Text size={17} weight="semibold" color="score" mono>
            {weight}%
          </Text>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} color="muted" />
        </RowContent>
      </Touchable>
      {isExpanded && (
        <View style={styles.metrics}>
          {getPartMetricIds(partId).map((metricId) => (
            <MetricExplanation key={metricId} metricId={metricId} />
          ))}
        </View>
      )}
    </View>
  );
}

function MetricExplanation({ metricId }: { metricId: MetricId }): ReactElement {
  const { t } = useTranslation(['methodology', 'stock']);
  const styles = useStyles();
  const { weight, better, comparisonGroup } = METRICS[metricId];
  return (
    <View accessible style={styles.metric}>
      <Text size={13} weight="semibold">
        {t(`stock:metrics.${metricId}`)}
      </Text>
      <Text size={13} color="secondary">
        {t(`metrics.${metricId}`)}
        {better === 'lower' && ` ${t('lowerIsBetter')}`}
      </Text>
      <Text size={12} color="muted">
        {t('metricWeight', { weight })} · {t(`comparisonGroups.${comparisonGroup}`)}
      </Text>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  metrics: {
    gap: spacing.lg,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface2,
  },
  metric: { gap: 2 },
}));
