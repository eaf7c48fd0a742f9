import { DIGEST_ALERT_CODE } from '@yukgak/domain/documents/users';
import Bell from 'lucide-react-native/icons/bell';
import Hexagon from 'lucide-react-native/icons/hexagon';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../app/routes';
import type { User } from '../../services/auth/authService';
import { useAlerts } from '../../store/alertHooks';
import { useAppDispatch } from '../../store/hooks';
import { useUser } from '../../store/sessionHooks';
import { signOutUser } from '../../store/sessionThunks';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { SectionLabel } from '../../ui/SectionLabel';
import { showToast } from '../../ui/toast';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { DigestAlertRow } from './DigestAlertRow';
import { OfflineNotice } from './OfflineNotice';
import { PushPermissionBanner } from './PushPermissionBanner';
import { useRequireUser } from './requireUser';
import { useSubscriptionStatus } from './useSubscriptionStatus';

/** The account, subscription and alert sections of Settings. */
export function AccountSettings(): ReactElement {
  const { t } = useTranslation(['account', 'paywall']);
  const navigation = useAppNavigation();
  const requireUser = useRequireUser();
  const user = useUser();
  const subscriptionStatus = useSubscriptionStatus();
  return (
    <>
      <SectionLabel label={t('section')} />
      <Card padding="rows">
        {user ? (
          <ListRow
            icon={UserRound}
            title={user.email ?? t('section')}
            subtitle={t(`providers.${user.provider}`)}
          />
        ) : (
          <ListRow
            icon={LogIn}
            title={t('signIn')}
            subtitle={t('signInHint')}
            onPress={() => requireUser('general')}
          />
        )}
        <Divider />
        <ListRow
          icon={Hexagon}
          title={t('paywall:subscription.manage')}
          subtitle={subscriptionStatus}
          onPress={() => navigation.navigate('Paywall')}
        />
        {user && <SessionRows user={user} />}
      </Card>
      <AlertSection isSignedIn={user !== null} />
    </>
  );
}

function SessionRows({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);

  function signOut(): void {
    setIsSigningOut(true);
    dispatch(signOutUser(user.uid))
      .then(() => showToast(t('signedOut')))
      .catch(() => showToast(t('signOutFailed')))
      .finally(() => setIsSigningOut(false));
  }

  return (
    <>
      <Divider />
      <ListRow
        icon={LogOut}
        title={t('signOut')}
        trailingIcon={null}
        isDisabled={isSigningOut}
        onPress={signOut}
      />
      <Divider />
      <ListRow
        icon={UserRoundX}
        title={t('deletion.title')}
        titleColor="danger"
        trailingIcon={null}
        onPress={() => setIsDeletionOpen(true)}
      />
      {isDeletionOpen && (
        <DeleteAccountSheet user={user} onClose={() => setIsDeletionOpen(false)} />
      )}
    </>
  );
}

function AlertSection({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useAppNavigation();
  const enabledAlerts = useAlerts().currentData?.filter(
    ({ code, enabled }) => enabled && code !== DIGEST_ALERT_CODE,
  );
  return (
    <>
      <SectionLabel label={t('section')} />
      <View style={styles.alerts}>
        {isSignedIn && (
          <>
            <OfflineNotice message={t('offline')} />
            <PushPermissionBanner />
          </>
        )}
        <Card padding="rows">
          <ListRow
            icon={Bell}
            title={t('title')}
            value={enabledAlerts && t('enabledCount', { count: enabledAlerts.length })}
            onPress={() => navigation.navigate('AlertSettings')}
          />
          <Divider />
          <DigestAlertRow />
        </Card>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ alerts: { gap: spacing.sm } });
