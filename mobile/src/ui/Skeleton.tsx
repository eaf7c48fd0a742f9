import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';

import { useTheme } from '../theme/theme';
import { radii } from '../theme/tokens';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One placeholder block. Compose several inside a `SkeletonGroup`. */
export function Skeleton({
  width = '100%',
  height = 12,
  radius = radii.sm,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.surface3 }, style]}
    />
  );
}
