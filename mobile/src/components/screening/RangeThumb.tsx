import { FULL_SCORE_RANGE } from '@yukgak/domain/screening/scoreRange';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '../../theme/theme';
import { MIN_TOUCH_SIZE, radii } from '../../theme/tokens';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RangeThumbProps {
  accessibilityLabel: string;
  value: number;
  x: number;
  /** Called by a screen reader's swipe. Touches pass through to the slider underneath. */
  onAdjust: (value: number) => void;
}

export function RangeThumb({
  accessibilityLabel,
  value,
  x,
  onAdjust,
}: RangeThumbProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={FULL_SCORE_RANGE.minimum}
      aria-valuemax={FULL_SCORE_RANGE.maximum}
      aria-valuenow={value}
      aria-valuetext={String(value)}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onAdjust(value + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      style={[styles.box, { left: x - MIN_TOUCH_SIZE / 2 }]}
    >
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = createUseStyles(({ colors, scheme }) => ({
  box: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  thumb: {
    width: 24,
    height: 24,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radii.pill,
    backgroundColor: scheme === 'dark' ? colors.inverse : colors.surface1,
  },
}));
