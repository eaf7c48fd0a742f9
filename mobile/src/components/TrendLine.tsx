import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { buildLinePath } from './chartGeometry';
import type { ChartPoint } from './chartGeometry';

const DOT_RADIUS = 3;

/** The frame inset that keeps the dot inside the drawing. */
export const TREND_LINE_INSET = DOT_RADIUS + 1;

interface TrendLineProps {
  points: (ChartPoint | null)[];
  color: ColorToken;
  strokeWidth: number;
}

/** A line that ends in a dot. Renders inside `Svg`. */
export function TrendLine({ points, color, strokeWidth }: TrendLineProps): ReactElement {
  const stroke = useTheme().colors[color];
  const lastPoint = points.at(-1);
  return (
    <>
      <Path
        d={buildLinePath(points)}
        fill="none"
        stroke={stroke}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
      />
      {lastPoint && <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={stroke} />}
    </>
  );
}
