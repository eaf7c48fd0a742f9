import type { MarketIndex, MarketIndexId } from '@yukgak/domain/documents/market';
import { getMarketIndexBand } from '@yukgak/domain/marketIndexBands';
import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '../../app/routes';
import { createUseStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { GaugeArc } from './GaugeArc';

const INDEX_IDS: MarketIndexId[] = ['overheat', 'sentiment'];

export function MarketGauges({ marketIndex }: { marketIndex: MarketIndex }): ReactElement {
  const { t } = useTranslation(['stock', 'home']);
  const styles = useStyles();
  const navigation = useAppNavigation();

  const gauges = INDEX_IDS.map((id) => {
    const value = marketIndex[id];
    const band =
      value === null
        ? t('home:gaugeUnavailable')
        : t(`marketIndexBands.${id}.${getMarketIndexBand(value)}`);
    return { name: t(`marketIndexes.${id}`), value, band };
  });
  const summary = gauges
    .map(({ name, value, band }) =>
      value === null ? `${name}, ${band}` : `${name} ${value}, ${band}`,
    )
    .join('. ');

  return (
    <Card
      padding="compact"
      accessibilityLabel={summary}
      onPress={() => navigation.navigate('MarketIndex')}
      style={styles.card}
    >
      {gauges.map(({ name, value, band }, index) => (
        <Fragment key={name}>
          {index > 0 && <View style={styles.separator} />}
          <View style={styles.gauge}>
            <Text size={12} color="muted">
              {name}
            </Text>
            <View style={styles.readingRow}>
              <View style={styles.reading}>
                <Text size={24} weight="semibold" mono>
                  {value ?? '–'}
                </Text>
                <Text size={12} weight="semibold" color="secondary">
                  {band}
                </Text>
              </View>
              <GaugeArc value={value} />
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
  reading: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
}));
