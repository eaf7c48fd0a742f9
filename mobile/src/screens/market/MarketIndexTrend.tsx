import type { MarketIndex } from '@yukgak/domain/documents/market';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { getChartY, getValueDomain, projectValues } from '../../components/chartGeometry';
import { MARKET_INDEX_COLORS, MARKET_INDEX_IDS } from '../../components/market/marketIndexSeries';
import { TREND_LINE_INSET, TrendLine } from '../../components/TrendLine';
import { useTheme } from '../../theme/theme';

const HEIGHT = 72;
const MIDDLE_VALUE = 50;

/** Both indexes on one scale, around a dashed line at 50. Decorative: the card states the figures. */
export function MarketIndexTrend({ days }: { days: MarketIndex[] }): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const frame = { width, height: HEIGHT, inset: TREND_LINE_INSET };
  const domain = getValueDomain([
    MIDDLE_VALUE,
    ...days.flatMap((day) => [day.overheat, day.sentiment]),
  ]);
  const middleY = getChartY(MIDDLE_VALUE, domain, frame);

  return (
    <View style={styles.trend} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg aria-hidden width={width} height={HEIGHT}>
        <Line
          x1={0}
          x2={width}
          y1={middleY}
          y2={middleY}
          stroke={colors.borderStrong}
          strokeDasharray="2 4"
        />
        {MARKET_INDEX_IDS.map((indexId) => (
          <TrendLine
            key={indexId}
            points={projectValues(
              days.map((day) => day[indexId]),
              domain,
              frame,
            )}
            color={MARKET_INDEX_COLORS[indexId]}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ trend: { flex: 1 } });
