import type { Conditions } from '@yukgak/domain/screening/criteria';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { Chip } from '../../ui/Chip';
import { Sheet } from '../../ui/Sheet';
import { OptionRow } from './OptionRow';
import { RemovableChip } from './RemovableChip';
import type { ConditionMenu } from './useConditionMenus';

interface ConditionChipProps {
  menu: ConditionMenu;
  conditions: Conditions;
  /** The result count if `changes` were applied; undefined until the rows have loaded. */
  countMatches: (changes: Partial<Conditions>) => number | undefined;
  onChange: (changes: Partial<Conditions>) => void;
}

/** Opens its menu while the condition is unset, and removes the condition once it is set. */
export function ConditionChip({
  menu,
  conditions,
  countMatches,
  onChange,
}: ConditionChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { key, title, description, options } = menu;
  const selectedOption = options.find(({ value }) => value === conditions[key]);
  const label = selectedOption?.chipLabel ?? selectedOption?.label ?? menu.shortTitle ?? title;

  return (
    <>
      {selectedOption && menu.isRemovable ? (
        <RemovableChip label={label} onRemove={() => onChange({ [key]: null })} />
      ) : (
        <Chip
          label={label}
          accessibilityLabel={label === title ? title : `${title}, ${label}`}
          trailingIcon={ChevronDown}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <Sheet isOpen title={title} description={description} onClose={() => setIsOpen(false)}>
          {options.map((option) => (
            <OptionRow
              key={option.label}
              label={option.label}
              matchCount={countMatches({ [key]: option.value })}
              isSelected={option === selectedOption}
              onPress={() => {
                setIsOpen(false);
                onChange({ [key]: option.value });
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
