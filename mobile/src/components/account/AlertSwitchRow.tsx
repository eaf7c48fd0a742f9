import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../store/connectivitySlice';
import type { UserStockKey } from '../../store/watchItems';
import type { RowContentProps } from '../../ui/RowContent';
import { SwitchRow } from '../../ui/SwitchRow';
import { showToast } from '../../ui/toast';
import { useSaveAlert } from './useSaveAlert';

interface AlertSwitchRowProps extends UserStockKey, RowContentProps {
  isEnabled: boolean;
}

/** Flips at once, and flips back with a message if the write fails. */
export function AlertSwitchRow({
  uid,
  code,
  isEnabled,
  ...labels
}: AlertSwitchRowProps): ReactElement {
  const { t } = useTranslation('alerts');
  const isOnline = useIsOnline();
  const saveAlert = useSaveAlert({ uid, code });
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  function saveValue(enabled: boolean): void {
    setPendingValue(enabled);
    saveAlert({ enabled })
      .catch(() => showToast(t('saveFailed')))
      .finally(() => setPendingValue(null));
  }

  return (
    <SwitchRow
      {...labels}
      value={pendingValue ?? isEnabled}
      isDisabled={!isOnline || pendingValue !== null}
      onChange={saveValue}
    />
  );
}
