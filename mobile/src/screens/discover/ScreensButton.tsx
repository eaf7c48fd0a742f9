import type { Criteria } from '@yukgak/domain/screening/criteria';
import { createPresetCriteria, PRESET_IDS } from '@yukgak/domain/screening/presets';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRangeLimitToast } from '../../components/screening/useRangeLimitToast';
import { useLimits } from '../../store/sessionHooks';
import { ListRow } from '../../ui/ListRow';
import { SectionLabel } from '../../ui/SectionLabel';
import { Sheet } from '../../ui/Sheet';
import { ListActionButton } from './ListActionButton';
import { SavedScreenList } from './SavedScreenList';
import { SaveScreenForm } from './SaveScreenForm';

interface ScreensButtonProps {
  criteria: Criteria;
  onApply: (criteria: Criteria) => void;
}

/** Opens the screens saved on this device and the presets. */
export function ScreensButton({ criteria, onApply }: ScreensButtonProps): ReactElement {
  const { t } = useTranslation('discover');
  const { minimumRangeWidth } = useLimits();
  const showLimitToast = useRangeLimitToast();
  const [isOpen, setIsOpen] = useState(false);
  // Held here so that a typed name survives an accidental dismissal of the sheet.
  const [draftName, setDraftName] = useState('');

  function applyCriteria(nextCriteria: Criteria): void {
    setIsOpen(false);
    onApply(nextCriteria);
    if (nextCriteria.range.maximum - nextCriteria.range.minimum < minimumRangeWidth)
      showLimitToast();
  }

  return (
    <>
      <ListActionButton
        icon={Bookmark}
        label={t('screens.button')}
        accessibilityLabel={t('screens.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('screens.title')} onClose={() => setIsOpen(false)}>
        <SaveScreenForm criteria={criteria} initialName={draftName} onNameChange={setDraftName} />
        <SavedScreenList onApply={applyCriteria} />
        <SectionLabel label={t('screens.presets')} />
        {PRESET_IDS.map((presetId) => (
          <ListRow
            key={presetId}
            title={t(`presets.${presetId}.name`)}
            subtitle={t(`presets.${presetId}.description`)}
            onPress={() => applyCriteria(createPresetCriteria(presetId, criteria.conditions))}
          />
        ))}
      </Sheet>
    </>
  );
}
