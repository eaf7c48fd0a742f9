import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '../../components/account/SignInPrompt';
import { TabHeader } from '../../components/TabHeader';
import { useUser } from '../../store/sessionHooks';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { ProLinks } from './ProLinks';
import { WatchedStockList } from './WatchedStockList';

export function WatchlistScreen(): ReactElement {
  const { t } = useTranslation('watchlist');
  const user = useUser();
  return (
    <Screen>
      <TabHeader title={t('title')} />
      {user ? (
        <WatchedStockList key={user.uid} uid={user.uid} />
      ) : (
        <ScrollContent>
          <SignInPrompt icon={Star} title={t('guest.title')} message={t('guest.message')} />
          <ProLinks />
        </ScrollContent>
      )}
    </Screen>
  );
}
