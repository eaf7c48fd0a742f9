import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../ui/Chip';

export function RemovableChip({
  label,
  onRemove,
}: {
  label: string;
  onRemove: () => void;
}): ReactElement {
  const { t } = useTranslation('discover');
  return (
    <Chip
      label={label}
      accessibilityLabel={t('removeCondition', { label })}
      isSelected
      trailingIcon={X}
      onPress={onRemove}
    />
  );
}
