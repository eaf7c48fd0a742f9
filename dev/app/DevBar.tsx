import { useFormat } from '@yukgak/mobile/src/components/useFormat';
import { createUseStyles } from '@yukgak/mobile/src/theme/theme';
import { spacing } from '@yukgak/mobile/src/theme/tokens';
import { Icon } from '@yukgak/mobile/src/ui/Icon';
import { Text } from '@yukgak/mobile/src/ui/Text';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { updateDevSettings, useDevSettings } from './devSettings';

/** Labels the data and opens the dev panel. It is laid out below the screens, so it covers nothing. */
export function DevBar(): ReactElement {
  const styles = useStyles();
  const { localize } = useFormat();
  const { bottom } = useSafeAreaInsets();
  const { session } = useDevSettings();
  const label =
    session?.dataKind === 'csv'
      ? localize('Replayed data', '과거 데이터 재생')
      : localize('Sample data', '샘플 데이터');
  return (
    // Screens already leave room for the home bar; the negative margin reuses that room.
    <View style={[styles.bar, { marginTop: -bottom, paddingBottom: bottom }]}>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={`${label}, dev panel`}
        onPress={() => updateDevSettings({ isPanelOpen: true })}
        style={styles.button}
        testID="dev-bar"
      >
        <Icon icon={Wrench} size={11} color="muted" />
        <Text size={11} weight="semibold" color="muted">
          {label}
        </Text>
      </Pressable>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  bar: { backgroundColor: colors.surface2 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 24,
  },
}));
