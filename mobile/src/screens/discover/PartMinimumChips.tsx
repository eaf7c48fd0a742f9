import { formatNumber } from '@yukgak/domain/format';
import { PART_IDS } from '@yukgak/domain/parts';
import type { PartId, Parts } from '@yukgak/domain/parts';
import type { Conditions } from '@yukgak/domain/screening/criteria';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { RemovableChip } from './RemovableChip';

const NO_MINIMUM = 0;
/** All are above the neutral 50, so a part without data never passes. */
const MINIMUMS = [60, 70, 80, 90];

interface PartMinimumChipsProps {
  partMinimums: Partial<Parts>;
  countMatches: (changes: Partial<Conditions>) => number | undefined;
  onChange: (changes: Partial<Conditions>) => void;
}

/** A chip that opens the minimums of all six parts, then a removable chip for each one that is set. */
export function PartMinimumChips({
  partMinimums,
  countMatches,
  onChange,
}: PartMinimumChipsProps): ReactElement {
  const { t } = useTranslation(['discover', 'stock', 'common']);
  const [isOpen, setIsOpen] = useState(false);

  function setMinimum(partId: PartId, minimum: number): void {
    onChange({
      partMinimums: { ...partMinimums, [partId]: minimum === NO_MINIMUM ? undefined : minimum },
    });
  }

  function renderSheet(): ReactElement {
    const count = countMatches({});
    const closeLabel =
      count === undefined
        ? t('common:close')
        : t('parts.showResults', { count, formattedCount: formatNumber(count) });
    const closeSheet = (): void => setIsOpen(false);
    return (
      <Sheet
        isOpen
        title={t('parts.title')}
        description={t('parts.description')}
        onClose={closeSheet}
        footer={<Button label={closeLabel} onPress={closeSheet} />}
      >
        {PART_IDS.map((partId) => {
          const part = t(`stock:parts.${partId}`);
          return (
            <View key={partId} style={styles.part}>
              <Text size={13} weight="semibold">
                {part}
              </Text>
              <SegmentedControl
                isFullWidth
                accessibilityLabel={part}
                options={[
                  {
                    value: NO_MINIMUM,
                    label: t('parts.any'),
                    accessibilityLabel: `${part}, ${t('parts.any')}`,
                  },
                  ...MINIMUMS.map((minimum) => ({
                    value: minimum,
                    label: `${minimum}+`,
                    accessibilityLabel: t('parts.minimum', { part, minimum }),
                  })),
                ]}
                value={partMinimums[partId] ?? NO_MINIMUM}
                onChange={(minimum) => setMinimum(partId, minimum)}
              />
            </View>
          );
        })}
      </Sheet>
    );
  }

  return (
    <>
      <Chip
        label={t('parts.shortTitle')}
        accessibilityLabel={t('parts.title')}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {PART_IDS.filter((partId) => partMinimums[partId] !== undefined).map((partId) => (
        <RemovableChip
          key={partId}
          label={t('parts.minimum', {
            part: t(`stock:shortParts.${partId}`),
            minimum: partMinimums[partId],
          })}
          onRemove={() => setMinimum(partId, NO_MINIMUM)}
        />
      ))}
      {isOpen && renderSheet()}
    </>
  );
}

const styles = StyleSheet.create({ part: { marginTop: spacing.sm } });
