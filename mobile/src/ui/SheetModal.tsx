import { NavigationContainerRefContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useCallback, useContext, useEffect, useRef } from 'react';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { ScrollView } from 'react-native';
import { Modalize } from 'react-native-modalize';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createUseStyles } from '../theme/theme';
import { durations, radii, SCREEN_PADDING, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { IsInsideSheetContext } from './sheetContext';
import type { SheetContent } from './sheetContext';
import { Text } from './Text';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

interface SheetModalProps extends SheetContent {
  isOpen: boolean;
  onClosed: () => void;
}

/** One opening of a sheet. It is never reopened: a second `open()` leaks Modalize's back handler. */
export function SheetModal({
  title,
  description,
  children,
  footer,
  isOpen,
  onClose,
  onClosed,
}: SheetModalProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const navigation = useContext(NavigationContainerRefContext);
  const { scrollViewRef, contentRef } = useScrollToFocusedInput();
  const modalize = useRef<Modalize>(null);
  const isClosing = useRef(false);

  // Modalize keeps the back handler of the render that opened it; the ref reaches the current one.
  const closeSheet = useCallback((): boolean => {
    if (!isClosing.current) modalize.current?.close();
    return true;
  }, []);

  useEffect(() => {
    // Modalize avoids only a keyboard that opens after the sheet does.
    Keyboard.dismiss();
    if (isOpen) modalize.current?.open();
    else closeSheet();
  }, [closeSheet, isOpen]);

  // A link, a notification or a toast can open a screen, which the sheet would otherwise cover.
  useEffect(() => {
    const routeKey = navigation?.getCurrentRoute()?.key;
    return navigation?.addListener('state', () => {
      if (navigation.getCurrentRoute()?.key !== routeKey) closeSheet();
    });
  }, [closeSheet, navigation]);

  function handleClose(): void {
    isClosing.current = true;
    if (isOpen) onClose();
  }

  return (
    <IsInsideSheetContext value>
      <Modalize
        ref={modalize}
        contentRef={scrollViewRef as RefObject<ScrollView>}
        adjustToContentHeight
        avoidKeyboardLikeIOS
        disableScrollIfPossible={false}
        tapGestureEnabled={false}
        handlePosition="inside"
        modalTopOffset={insets.top + spacing.lg}
        modalStyle={styles.modal}
        handleStyle={styles.handle}
        overlayStyle={styles.overlay}
        openAnimationConfig={{ timing: { duration: isMotionReduced ? 0 : durations.slow } }}
        closeAnimationConfig={{ timing: { duration: isMotionReduced ? 0 : durations.normal } }}
        scrollViewProps={{ keyboardShouldPersistTaps: 'handled' }}
        onBackButtonPress={closeSheet}
        onClose={handleClose}
        onClosed={onClosed}
        HeaderComponent={
          <View style={styles.header}>
            <Text accessibilityRole="header" size={20} weight="bold" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} isPlain accessibilityLabel={t('close')} onPress={closeSheet} />
          </View>
        }
        FooterComponent={
          <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
            {footer}
          </View>
        }
      >
        <View ref={contentRef} collapsable={false} style={styles.body}>
          {description !== undefined && (
            <Text color="secondary" style={styles.description}>
              {description}
            </Text>
          )}
          {children}
        </View>
      </Modalize>
    </IsInsideSheetContext>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  modal: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface1,
  },
  handle: { width: 36, height: 4, backgroundColor: colors.borderStrong },
  overlay: { backgroundColor: colors.overlay },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 20,
    paddingLeft: SCREEN_PADDING,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  description: { marginBottom: spacing.sm },
  body: { paddingHorizontal: SCREEN_PADDING },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: SCREEN_PADDING },
}));
