import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { playSelectionHaptic } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isFullWidth?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
  isFullWidth = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();

  function selectOption(nextValue: Value): void {
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={[styles.group, !isFullWidth && styles.compactGroup]}
    >
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            accessibilityRole="radio"
            accessibilityLabel={option.accessibilityLabel ?? option.label}
            accessibilityState={{ checked: isSelected }}
            onPress={() => selectOption(option.value)}
            style={[styles.segment, isFullWidth && styles.stretchedSegment]}
          >
            <View
              style={[
                styles.pill,
                isFullWidth && styles.stretchedPill,
                isSelected && styles.selected,
              ]}
            >
              <Text
                size={13}
                weight="semibold"
                align="center"
                color={isSelected ? 'onInverse' : 'secondary'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_INSET = 3;

const useStyles = createUseStyles(({ colors }) => ({
  group: { flexDirection: 'row', paddingHorizontal: TRACK_INSET },
  compactGroup: { alignSelf: 'flex-start', maxWidth: '100%' },
  // The track is drawn shorter than the segments, which keep their 44-point touch height.
  track: {
    position: 'absolute',
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    left: 0,
    right: 0,
    borderRadius: radii.xl,
    backgroundColor: colors.surface2,
  },
  segment: { flexShrink: 1, paddingVertical: 2 * TRACK_INSET },
  stretchedSegment: { flexGrow: 1 },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.xl,
  },
  stretchedPill: { paddingHorizontal: spacing.sm },
  selected: { backgroundColor: colors.inverse },
}));
