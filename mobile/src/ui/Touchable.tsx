import { useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import type { AccessibilityRole, AccessibilityState, StyleProp, ViewStyle } from 'react-native';
import { Pressable as GesturePressable } from 'react-native-gesture-handler';

import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { IsInsideSheetContext } from './sheetContext';

interface TouchableProps {
  accessibilityLabel: string;
  accessibilityRole?: AccessibilityRole;
  accessibilityHint?: string;
  accessibilityState?: Omit<AccessibilityState, 'disabled'>;
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** The base of every control: a role, a label, a 44-point box and pressed feedback. */
export function Touchable({
  accessibilityRole = 'button',
  accessibilityState,
  isDisabled = false,
  onPress,
  style,
  ...otherProps
}: TouchableProps): ReactElement {
  const isInsideSheet = useContext(IsInsideSheetContext);
  const pressableProps = {
    ...otherProps,
    accessibilityRole,
    accessibilityState: { ...accessibilityState, disabled: isDisabled },
    'aria-checked': accessibilityState?.checked,
    'aria-expanded': accessibilityState?.expanded,
    'aria-selected': accessibilityState?.selected,
    disabled: isDisabled,
    onPress: () => onPress(),
    style: ({ pressed }: { pressed: boolean }) => [
      styles.box,
      style,
      pressed && styles.pressed,
      isDisabled && styles.disabled,
    ],
  };
  // On Android, React Native's Pressable can miss taps inside Modalize (its issue 512).
  return isInsideSheet && Platform.OS === 'android' ? (
    <GesturePressable {...pressableProps} />
  ) : (
    <Pressable {...pressableProps} />
  );
}

const styles = StyleSheet.create({
  box: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
