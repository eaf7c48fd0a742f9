import type { MarketIndexId } from '@yukgak/domain/documents/market';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Text } from '../../ui/Text';
import { MARKET_INDEX_COLORS } from './marketIndexSeries';
import { useBandName } from './useBandName';

interface MarketIndexReadingProps {
  indexId: MarketIndexId;
  value: number | null;
}

/** The name takes the colour of the index's line, so the reading is also the chart's legend. */
export function MarketIndexReading({ indexId, value }: MarketIndexReadingProps): ReactElement {
  const { t } = useTranslation('stock');
  const getBandName = useBandName();
  return (
    <View>
      <Text size={12} color={MARKET_INDEX_COLORS[indexId]}>
        {t(`marketIndexes.${indexId}`)}
      </Text>
      <View style={styles.figure}>
        <Text size={20} weight="semibold" mono>
          {value ?? '–'}
        </Text>
        <Text size={12} weight="semibold" color="secondary">
          {getBandName(indexId, value)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs + 2 },
});
