import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface ListActionButtonProps {
  icon: LucideIcon;
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
}

/** A quiet button beside the result count. */
export function ListActionButton({
  icon,
  label,
  ...touchableProps
}: ListActionButtonProps): ReactElement {
  return (
    <Touchable {...touchableProps} style={styles.button}>
      <Icon icon={icon} size={15} />
      <Text size={13} color="secondary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
