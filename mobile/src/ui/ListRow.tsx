import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';

import { Icon } from './Icon';
import { RowContent } from './RowContent';
import type { RowContentProps } from './RowContent';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends RowContentProps {
  value?: string;
  trailing?: ReactNode;
  /** Ends a pressable row. Defaults to a chevron; null omits it. */
  trailingIcon?: LucideIcon | null;
  onPress?: () => void;
  isDisabled?: boolean;
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  value,
  trailing,
  trailingIcon = ChevronRight,
  onPress,
  isDisabled,
  isSelected,
  accessibilityLabel,
  ...labels
}: ListRowProps): ReactElement {
  const content = (
    <RowContent {...labels}>
      {value !== undefined && (
        <Text size={13} color="muted">
          {value}
        </Text>
      )}
      {trailing}
      {onPress && trailingIcon && (
        <Icon icon={trailingIcon} size={16} color={isSelected ? 'accent' : 'muted'} />
      )}
    </RowContent>
  );
  if (!onPress) return content;
  return (
    <Touchable
      accessibilityLabel={
        accessibilityLabel ?? [labels.title, labels.subtitle, value].filter(Boolean).join(', ')
      }
      accessibilityState={{ selected: isSelected }}
      isDisabled={isDisabled}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}
