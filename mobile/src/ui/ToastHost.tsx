import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { ToastConfig, ToastConfigParams } from 'react-native-toast-message';

import { createUseStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE, radii, SCREEN_PADDING, spacing } from '../theme/tokens';
import { Text } from './Text';
import type { ToastContent } from './toast';
import { Touchable } from './Touchable';

const TAB_BAR_CLEARANCE = 72;

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
  message: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastMessage {...props} />,
};

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const styles = useStyles();

  useEffect(() => {
    // Timers stop in the background and the process may be killed there, so `onHide` runs now.
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') Toast.hide();
    });
    return () => subscription.remove();
  }, []);

  return (
    <View style={styles.layer}>
      <Toast
        config={TOAST_CONFIG}
        type="message"
        position="bottom"
        bottomOffset={bottom + TAB_BAR_CLEARANCE}
      />
    </View>
  );
}

function ToastMessage({ message, action }: ToastContent): ReactElement {
  const styles = useStyles();
  return (
    <View accessibilityRole="alert" style={styles.toast}>
      <Text size={13} weight="semibold" color="onInverse" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          onPress={() => {
            action.onPress();
            Toast.hide();
          }}
          style={styles.action}
        >
          <Text size={13} weight="semibold" color="onInverse" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  // Clips the hidden toast, which the library parks below the screen.
  layer: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: SCREEN_PADDING,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.inverse,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
