import { formatNumber } from '@yukgak/domain/format';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

interface OptionRowProps {
  label: string;
  /** How many stocks the option would leave. */
  matchCount?: number;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  matchCount,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  const { t } = useTranslation('discover');
  const countText =
    matchCount === undefined
      ? undefined
      : t('resultCount', { count: matchCount, formattedCount: formatNumber(matchCount) });
  return (
    <>
      <Divider />
      <ListRow
        title={label}
        titleColor={isSelected ? 'accent' : 'text'}
        accessibilityLabel={[label, countText].filter(Boolean).join(', ')}
        isSelected={isSelected}
        onPress={onPress}
        trailingIcon={null}
        trailing={
          <>
            {isSelected && <Icon icon={Check} size={18} color="accent" />}
            {countText !== undefined && (
              <Text size={13} color="muted">
                {countText}
              </Text>
            )}
          </>
        }
      />
    </>
  );
}
