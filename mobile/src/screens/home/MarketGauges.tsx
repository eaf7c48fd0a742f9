import type { MarketIndex } from '@yukgak/domain/documents/market';
import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '../../app/routes';
import { MARKET_INDEX_IDS } from '../../components/market/marketIndexSeries';
import { useBandName } from '../../components/market/useBandName';
import { useDescribeMarketIndex } from '../../components/market/useDescribeMarketIndex';
import { createUseStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import { GaugeArc } from './GaugeArc';

export function MarketGauges({ marketIndex }: { marketIndex: MarketIndex }): ReactElement {
  const { t } = useTranslation('stock');
  const styles = useStyles();
  const navigation = useAppNavigation();

  const describeMarketIndex = useDescribeMarketIndex();
  const getBandName = useBandName();
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <Card
      padding="compact"
      accessibilityLabel={describeMarketIndex(marketIndex)}
      onPress={() => navigation.navigate('MarketIndex')}
      style={styles.card}
    >
      {MARKET_INDEX_IDS.map((indexId, index) => (
        <Fragment key={indexId}>
          {index > 0 && <View style={styles.separator} />}
          <View style={styles.gauge}>
            <Text size={12} color="muted">
              {t(`marketIndexes.${indexId}`)}
            </Text>
            <View style={[styles.readingRow, isNarrowScreen && styles.centered]}>
              <View style={isNarrowScreen ? undefined : styles.reading}>
                <Text size={24} weight="semibold" mono>
                  {marketIndex[indexId] ?? '–'}
                </Text>
                <Text size={12} weight="semibold" color="secondary">
                  {getBandName(indexId, marketIndex[indexId])}
                </Text>
              </View>
              <GaugeArc value={marketIndex[indexId]} />
            </View>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  card: { flexDirection: 'row', gap: spacing.md },
  separator: { width: 1, backgroundColor: colors.border },
  gauge: { flex: 1 },
  readingRow: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  centered: { alignItems: 'center' },
  reading: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
}));
