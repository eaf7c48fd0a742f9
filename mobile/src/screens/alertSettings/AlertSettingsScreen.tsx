import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '../../components/account/SignInPrompt';
import { useUser } from '../../store/sessionHooks';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { AlertList } from './AlertList';

export function AlertSettingsScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  const user = useUser();
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      {user ? (
        <AlertList uid={user.uid} />
      ) : (
        <ScrollContent>
          <SignInPrompt icon={Bell} title={t('guest.title')} message={t('guest.message')} />
        </ScrollContent>
      )}
    </Screen>
  );
}
