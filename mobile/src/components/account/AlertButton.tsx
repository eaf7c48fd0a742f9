import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlerts } from '../../store/alertHooks';
import { useUser } from '../../store/sessionHooks';
import { AlertSheet } from './AlertSheet';
import { OnlineIconButton } from './OnlineIconButton';
import { useRequireUser } from './requireUser';

export function AlertButton({ code, name }: { code: string; name: string }): ReactElement {
  const { t } = useTranslation('alerts');
  const user = useUser();
  const requireUser = useRequireUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const alert = useAlerts().currentData?.find((candidate) => candidate.code === code);
  return (
    <>
      <OnlineIconButton
        icon={Bell}
        accessibilityLabel={t(alert ? 'edit' : 'set')}
        isSelected={alert?.enabled ?? false}
        offlineMessage={t('offline')}
        onPress={() => requireUser('alert', () => setIsSheetOpen(true))}
      />
      {user && isSheetOpen && (
        <AlertSheet uid={user.uid} code={code} name={name} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
