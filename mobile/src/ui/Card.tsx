import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { createUseStyles } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { Touchable } from './Touchable';

type CardProps = {
  /** `rows` pads only the sides, for a card of rows and dividers. */
  padding?: 'normal' | 'compact' | 'rows';
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
} & (
  | { onPress: () => void; accessibilityLabel: string }
  | { onPress?: undefined; accessibilityLabel?: string }
);

/** A bordered surface. With `accessibilityLabel`, a screen reader reads it as one element. */
export function Card({ padding = 'normal', style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[padding], style];
  return props.onPress ? (
    <Touchable {...props} style={cardStyle} />
  ) : (
    <View {...props} accessible={props.accessibilityLabel !== undefined} style={cardStyle} />
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface1,
  },
  normal: { padding: spacing.lg },
  compact: { padding: spacing.md },
  rows: { paddingHorizontal: spacing.lg },
}));
