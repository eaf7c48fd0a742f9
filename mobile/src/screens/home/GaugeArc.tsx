import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../theme/theme';

const RADIUS = 25;
const KNOB_RADIUS = 5.5;
const WIDTH = 2 * (RADIUS + KNOB_RADIUS);
const HEIGHT = RADIUS + 2 * KNOB_RADIUS;

function getArcPoint(value: number): { x: number; y: number } {
  const angle = (Math.PI * value) / 100;
  return { x: -RADIUS * Math.cos(angle), y: -RADIUS * Math.sin(angle) };
}

function getArcPath(value: number): string {
  const { x, y } = getArcPoint(value);
  return `M${-RADIUS},0 A${RADIUS},${RADIUS} 0 0 1 ${x.toFixed(2)},${y.toFixed(2)}`;
}

/** A half circle from 0 on the left to 100 on the right. It shrinks to leave room for the text. */
export function GaugeArc({ value }: { value: number | null }): ReactElement {
  const { colors } = useTheme();
  const arcProps = { fill: 'none', strokeWidth: 6, strokeLinecap: 'round' } as const;
  return (
    <View aria-hidden style={styles.box}>
      <Svg width="100%" height="100%" viewBox={`${-WIDTH / 2} ${-WIDTH / 2} ${WIDTH} ${HEIGHT}`}>
        <Path {...arcProps} d={getArcPath(100)} stroke={colors.surface3} />
        {value !== null && (
          <>
            <Path {...arcProps} d={getArcPath(value)} stroke={colors.secondary} />
            <Circle
              cx={getArcPoint(value).x}
              cy={getArcPoint(value).y}
              r={KNOB_RADIUS}
              fill={colors.text}
              stroke={colors.surface1}
              strokeWidth={2}
            />
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexBasis: 40, flexGrow: 1, maxWidth: WIDTH, height: HEIGHT, marginTop: -8 },
});
