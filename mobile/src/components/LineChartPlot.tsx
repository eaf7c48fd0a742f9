import { useId } from 'react';
import type { ReactElement } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/theme';
import {
  buildAreaPath,
  buildLinePath,
  getChartX,
  getChartY,
  getValueDomain,
  projectValues,
} from './chartGeometry';
import type { ChartDomain, ChartFrame, ChartValues } from './chartGeometry';

export interface ChartSeries {
  /** One per date. */
  values: ChartValues;
  color: ColorToken;
  /** Defaults to the range of `values`. */
  domain?: ChartDomain;
}

export interface LineChartPlotProps {
  /** Drawn on top with a filled area; the vertical axis shows its domain. */
  series: Required<ChartSeries>;
  secondarySeries?: ChartSeries;
  /** Indices of `series` that are drawn as hollow dots. */
  markedIndices?: readonly number[];
  /** Null puts the dot on the newest value and hides the cursor. */
  selectedIndex: number | null;
}

export function LineChartPlot({
  series,
  secondarySeries,
  markedIndices = [],
  selectedIndex,
  frame,
}: LineChartPlotProps & { frame: ChartFrame }): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const { width, height, inset } = frame;
  const color = colors[series.color];
  const points = projectValues(series.values, series.domain, frame);
  // A series that can be negative is filled to zero; any other, to the bottom of the plot.
  const baselineY = getChartY(Math.max(0, series.domain.minimum), series.domain, frame);
  const activeIndex = selectedIndex ?? points.length - 1;
  const activePoint = points[activeIndex];
  const cursorX = getChartX(activeIndex, points.length, frame);

  return (
    <Svg aria-hidden pointerEvents="none" width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.22} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {[inset, height / 2, height - inset].map((y) => (
        <Line key={y} x1={inset} x2={width - inset} y1={y} y2={y} stroke={colors.border} />
      ))}
      <Path d={buildAreaPath(points, baselineY)} fill={`url(#${gradientId})`} />
      {secondarySeries && (
        <Path
          d={buildLinePath(
            projectValues(
              secondarySeries.values,
              secondarySeries.domain ?? getValueDomain(secondarySeries.values),
              frame,
            ),
          )}
          fill="none"
          stroke={colors[secondarySeries.color]}
          strokeWidth={1.25}
          strokeLinejoin="round"
        />
      )}
      <Path
        d={buildLinePath(points)}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {markedIndices.map((index) => {
        const point = points[index];
        return (
          point && (
            <Circle
              key={index}
              cx={point.x}
              cy={point.y}
              r={2}
              fill={colors.surface1}
              stroke={color}
            />
          )
        );
      })}
      {selectedIndex !== null && (
        <Line
          x1={cursorX}
          x2={cursorX}
          y1={0}
          y2={height}
          stroke={colors.muted}
          strokeDasharray="2 3"
        />
      )}
      {activePoint && (
        <Circle
          cx={activePoint.x}
          cy={activePoint.y}
          r={5}
          fill={color}
          stroke={colors.surface1}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
