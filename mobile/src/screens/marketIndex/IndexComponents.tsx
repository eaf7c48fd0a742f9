import { MARKET_INDEX_COMPONENT_IDS } from '@yukgak/domain/documents/market';
import type { MarketIndex, MarketIndexId } from '@yukgak/domain/documents/market';
import { formatNumber } from '@yukgak/domain/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MARKET_INDEX_COLORS } from '../../components/market/marketIndexSeries';
import { useFormat } from '../../components/useFormat';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';

interface IndexComponentsProps {
  indexId: MarketIndexId;
  day: MarketIndex;
}

export function IndexComponents({ indexId, day }: IndexComponentsProps): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const { formatDate } = useFormat();
  const values: Partial<Record<string, number>> = day.components[indexId];
  return (
    <>
      <SectionLabel
        label={t(`index.componentsTitle.${indexId}`)}
        trailing={`${formatDate(day.date)} · 0–100`}
      />
      <Card style={styles.card}>
        {MARKET_INDEX_COMPONENT_IDS[indexId].map((componentId) => {
          const name = t(`index.components.${componentId}`);
          const value = values[componentId];
          const figure = value === undefined ? undefined : formatNumber(value);
          return (
            <View
              key={componentId}
              accessible
              accessibilityLabel={`${name}, ${figure ?? t('common:noData')}`}
              style={styles.component}
            >
              <View style={styles.labels}>
                <Text size={13} color="secondary" style={styles.name}>
                  {name}
                </Text>
                <Text weight="semibold" mono color={figure ? 'text' : 'muted'}>
                  {figure ?? '–'}
                </Text>
              </View>
              <ProgressBar value={value ?? 0} color={MARKET_INDEX_COLORS[indexId]} height={4} />
            </View>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  component: { gap: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
