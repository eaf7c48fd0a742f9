import type { ScoreRange } from '@yukgak/domain/screening/scoreRange';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLimits } from '../../store/sessionHooks';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { ScoreHistogram } from './ScoreHistogram';
import { ScoreRangeSlider } from './ScoreRangeSlider';
import { TRACK_INSET } from './trackGeometry';
import { useRangeLimitToast } from './useRangeLimitToast';

const AXIS_LABELS = [
  { score: 0, align: 'left' },
  { score: 50, align: 'center' },
  { score: 100, align: 'right' },
] as const;

interface ScoreRangeCardProps {
  range: ScoreRange;
  countsByTotal: number[];
  onChange: (range: ScoreRange) => void;
}

export function ScoreRangeCard({
  range,
  countsByTotal,
  onChange,
}: ScoreRangeCardProps): ReactElement {
  const { t } = useTranslation('discover');
  const { minimumRangeWidth } = useLimits();
  const showLimitToast = useRangeLimitToast();
  const [width, setWidth] = useState(0);
  return (
    <Card style={styles.card}>
      <SectionLabel
        isCompact
        label={t('range.title')}
        trailing={
          <Text size={20} weight="semibold" mono>
            {range.minimum} – {range.maximum}
          </Text>
        }
      />
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <ScoreHistogram countsByTotal={countsByTotal} range={range} width={width} />
        <View style={styles.slider}>
          <ScoreRangeSlider
            range={range}
            minimumWidth={minimumRangeWidth}
            width={width}
            onChange={onChange}
            onLimit={showLimitToast}
          />
        </View>
      </View>
      <View aria-hidden style={styles.axis}>
        {AXIS_LABELS.map(({ score, align }) => (
          <Text key={score} size={11} color="muted" mono align={align} style={styles.axisLabel}>
            {score}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  // The slider overhangs the card's padding, so that its track lines up with the text.
  plot: { marginTop: spacing.sm, marginHorizontal: -TRACK_INSET },
  slider: { marginTop: -spacing.sm },
  axis: { flexDirection: 'row', marginTop: -spacing.sm, pointerEvents: 'none' },
  axisLabel: { flex: 1 },
});
