import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { buildLinePath, getValueDomain, projectValues } from './chartGeometry';
import type { ChartValues } from './chartGeometry';

const DOT_RADIUS = 2.5;

interface SparklineProps {
  /** Oldest first. */
  values: ChartValues;
  width?: number;
  height?: number;
  color?: ColorToken;
}

/** Decorative: the row that holds it states the figures. */
export function Sparkline({
  values,
  width = 64,
  height = 28,
  color = 'muted',
}: SparklineProps): ReactElement {
  const { colors } = useTheme();
  const points = projectValues(values, getValueDomain(values), {
    width,
    height,
    inset: DOT_RADIUS + 1,
  });
  const lastPoint = points.at(-1);
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path
        d={buildLinePath(points)}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {lastPoint && (
        <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={colors[color]} />
      )}
    </Svg>
  );
}
