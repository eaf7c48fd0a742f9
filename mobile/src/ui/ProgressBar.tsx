import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { ColorToken } from '../theme/colors';
import { createUseStyles, useTheme } from '../theme/theme';
import { durations, radii } from '../theme/tokens';

interface ProgressBarProps {
  /** From 0 to 100. */
  value: number;
  color?: ColorToken;
  height?: number;
}

/** Decorative: the value must also appear as text. Reanimated skips the fill under reduced motion. */
export function ProgressBar({
  value,
  color = 'scoreFill',
  height = 6,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = useSharedValue(0);
  const widthStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));

  useEffect(() => {
    percent.set(withTiming(value, { duration: durations.slow }));
  }, [percent, value]);

  return (
    <View aria-hidden style={[styles.track, { height }]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.surface3 },
  fill: { height: '100%', borderRadius: radii.pill },
}));
