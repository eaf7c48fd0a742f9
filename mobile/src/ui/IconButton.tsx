import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '../theme/theme';
import { radii } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  /** Fills the icon with the accent colour. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Omits the circle behind the icon. */
  isPlain?: boolean;
  /** Drawn over the button, such as an unread count. */
  children?: ReactNode;
}

export function IconButton({
  icon,
  isSelected,
  isPlain = false,
  children,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} accessibilityState={{ selected: isSelected }} style={styles.box}>
      <View style={!isPlain && styles.circle}>
        <Icon icon={icon} color={isSelected ? 'accent' : 'secondary'} isFilled={isSelected} />
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  box: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface2,
  },
}));
