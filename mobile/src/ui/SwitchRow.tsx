import type { ReactElement } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { RowContent } from './RowContent';
import type { RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

// Android would otherwise use the teal accent of its default theme.
const THUMB_COLOR = Platform.select({ android: 'white' });

/** The whole row is the control, because the platform switch is under 44 points tall. */
export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...labels
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityRole="switch"
      accessibilityLabel={labels.title}
      accessibilityHint={labels.subtitle}
      accessibilityState={{ checked: value }}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <RowContent {...labels}>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={THUMB_COLOR}
            trackColor={{ false: colors.borderStrong, true: colors.accent }}
          />
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
