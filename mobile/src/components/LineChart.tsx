import type { IsoDate } from '@yukgak/domain/dates';
import { formatDate, formatNumber } from '@yukgak/domain/format';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { spacing } from '../theme/tokens';
import { playSelectionHaptic } from '../ui/haptics';
import { Text } from '../ui/Text';
import { getChartX, getNearestIndex } from './chartGeometry';
import type { ChartFrame } from './chartGeometry';
import { LineChartPlot } from './LineChartPlot';
import type { LineChartPlotProps } from './LineChartPlot';

const PLOT_INSET = 7;
/** Points of travel that decide between a horizontal scrub and the parent's vertical scroll. */
const DIRECTION_THRESHOLD = 8;
const MIDDLE_LABEL_MINIMUM_DATE_COUNT = 5;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LineChartProps extends LineChartPlotProps {
  /** Oldest first. */
  dates: readonly IsoDate[];
  onSelect: (index: number) => void;
  /** A text summary of the whole chart. */
  accessibilityLabel: string;
  /** What a screen reader says for the selected date. */
  accessibilityValueText: string;
  height?: number;
}

/** A time series that a tap, a horizontal drag or a screen reader's swipe selects a date on. */
export function LineChart({
  dates,
  onSelect,
  accessibilityLabel,
  accessibilityValueText,
  height = 148,
  ...plotProps
}: LineChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const frame = { width, height, inset: PLOT_INSET };
  const { selectedIndex, series } = plotProps;
  const { minimum, maximum } = series.domain;
  const lastIndex = dates.length - 1;

  function selectIndex(index: number): void {
    if (index === selectedIndex || index < 0 || index > lastIndex) return;
    playSelectionHaptic();
    onSelect(index);
  }

  function selectAtPosition({ x }: { x: number }): void {
    selectIndex(getNearestIndex(x, dates.length, frame));
  }

  function adjustSelection({ nativeEvent }: AccessibilityActionEvent): void {
    selectIndex((selectedIndex ?? lastIndex) + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('chart-scrub')
      .runOnJS(true)
      .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
      .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
      .onStart(selectAtPosition)
      .onUpdate(selectAtPosition),
    Gesture.Tap().runOnJS(true).maxDistance(DIRECTION_THRESHOLD).onStart(selectAtPosition),
  );

  return (
    <View style={styles.chart}>
      <View style={styles.plotColumn}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            accessible
            accessibilityRole="adjustable"
            accessibilityLabel={accessibilityLabel}
            aria-valuetext={accessibilityValueText}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={adjustSelection}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={{ height }}
          >
            {width > 0 && <LineChartPlot {...plotProps} frame={frame} />}
          </View>
        </GestureDetector>
        <DateAxis dates={dates} frame={frame} />
      </View>
      <View aria-hidden style={[styles.valueAxis, { height }]}>
        {[maximum, (minimum + maximum) / 2, minimum].map((value) => (
          <AxisLabel key={value} label={formatNumber(value)} />
        ))}
      </View>
    </View>
  );
}

/** Labels the first and last dates and, under its own point, the middle one. */
function DateAxis({
  dates,
  frame,
}: {
  dates: readonly IsoDate[];
  frame: ChartFrame;
}): ReactElement {
  const middleIndex = Math.floor(dates.length / 2);
  const middleOffset = getChartX(middleIndex, dates.length, frame) - frame.width / 2;
  const renderLabel = (date: IsoDate | undefined): ReactElement => (
    <AxisLabel label={date ? formatDate(date, 'en', 'numeric') : ''} />
  );
  return (
    <View aria-hidden style={styles.dateAxis}>
      {renderLabel(dates.length > 1 ? dates[0] : undefined)}
      {dates.length >= MIDDLE_LABEL_MINIMUM_DATE_COUNT && (
        <View style={[styles.middleDate, { transform: [{ translateX: middleOffset }] }]}>
          {renderLabel(dates[middleIndex])}
        </View>
      )}
      {renderLabel(dates.at(-1))}
    </View>
  );
}

function AxisLabel({ label }: { label: string }): ReactElement {
  return (
    <Text size={11} color="muted" mono>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.xs },
  plotColumn: { flex: 1, gap: spacing.xs },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  middleDate: { position: 'absolute', left: '25%', right: '25%', alignItems: 'center' },
  valueAxis: { alignItems: 'flex-end', justifyContent: 'space-between' },
});
