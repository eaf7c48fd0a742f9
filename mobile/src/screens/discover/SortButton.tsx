import { SORT_IDS } from '@yukgak/domain/screening/criteria';
import type { SortId } from '@yukgak/domain/screening/criteria';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../ui/Sheet';
import { ListActionButton } from './ListActionButton';
import { OptionRow } from './OptionRow';

interface SortButtonProps {
  sortId: SortId;
  onChange: (sortId: SortId) => void;
}

export function SortButton({ sortId, onChange }: SortButtonProps): ReactElement {
  const { t } = useTranslation('discover');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListActionButton
        icon={ArrowDownWideNarrow}
        label={t(`sort.shortNames.${sortId}`)}
        accessibilityLabel={`${t('sort.title')}, ${t(`sort.names.${sortId}`)}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('sort.title')} onClose={() => setIsOpen(false)}>
        {SORT_IDS.map((optionId) => (
          <OptionRow
            key={optionId}
            label={t(`sort.names.${optionId}`)}
            isSelected={optionId === sortId}
            onPress={() => {
              setIsOpen(false);
              onChange(optionId);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
