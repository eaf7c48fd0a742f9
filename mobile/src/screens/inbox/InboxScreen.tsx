import Bell from 'lucide-react-native/icons/bell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../app/routes';
import { SignInPrompt } from '../../components/account/SignInPrompt';
import { useUser } from '../../store/sessionHooks';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { NotificationList } from './NotificationList';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useAppNavigation();
  const user = useUser();
  return (
    <Screen>
      <ScreenHeader
        title={t('inbox.title')}
        actions={
          user && (
            <IconButton
              icon={SlidersHorizontal}
              accessibilityLabel={t('title')}
              onPress={() => navigation.navigate('AlertSettings')}
            />
          )
        }
      />
      {user ? (
        <NotificationList key={user.uid} />
      ) : (
        <ScrollContent>
          <SignInPrompt icon={Bell} title={t('guest.title')} message={t('guest.message')} />
        </ScrollContent>
      )}
    </Screen>
  );
}
