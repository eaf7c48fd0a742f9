import { PART_IDS } from '@yukgak/domain/parts';
import type { Parts } from '@yukgak/domain/parts';
import type { ReactElement } from 'react';
import Svg, { Polygon } from 'react-native-svg';

import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { getHexagonPoints, HEXAGON_ASPECT_RATIO } from './hexagonGeometry';

interface HexagonSeries {
  parts: Parts;
  color: ColorToken;
}

export interface HexagonProps {
  /** The height; the width is 87% of it. */
  size: number;
  /** One stock in the score colour. Null or undefined draws the empty frame. */
  parts?: Parts | null;
  /** Several stocks, overlaid. */
  series?: readonly HexagonSeries[];
  /** Draws a dashed ring at 50. */
  hasMidline?: boolean;
}

const STROKE_WIDTH = 1.5;

export function Hexagon({ size, parts, series, hasMidline = false }: HexagonProps): ReactElement {
  const { colors } = useTheme();
  const width = size * HEXAGON_ASPECT_RATIO;
  const radius = size / 2 - STROKE_WIDTH;
  const drawnSeries = series ?? (parts ? [{ parts, color: 'score' } as const] : []);
  const getRingPoints = (value: number): string =>
    getHexagonPoints(
      PART_IDS.map(() => value),
      radius,
    );

  return (
    <Svg
      aria-hidden
      width={width}
      height={size}
      viewBox={`${-width / 2} ${-size / 2} ${width} ${size}`}
    >
      <Polygon points={getRingPoints(100)} fill={colors.surface2} stroke={colors.borderStrong} />
      {hasMidline && (
        <Polygon
          points={getRingPoints(50)}
          fill="none"
          stroke={colors.borderStrong}
          strokeDasharray="2 3"
        />
      )}
      {drawnSeries.map(({ parts: values, color }) => (
        <Polygon
          key={color}
          points={getHexagonPoints(
            PART_IDS.map((partId) => values[partId]),
            radius,
          )}
          fill={colors[color === 'score' ? 'scoreFill' : color]}
          fillOpacity={drawnSeries.length > 1 ? 0.14 : 0.26}
          stroke={colors[color]}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
