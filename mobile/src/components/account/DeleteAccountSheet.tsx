import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AuthError } from '../../services/auth/authService';
import type { EmailCredentials, SignInCredentials, User } from '../../services/auth/authService';
import { applySignInTimeout } from '../../services/auth/signInTimeout';
import { useServices } from '../../services/services';
import { useIsOnline } from '../../store/connectivitySlice';
import { useEntitlement } from '../../store/sessionHooks';
import { spacing } from '../../theme/tokens';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { Sheet } from '../../ui/Sheet';
import { showToast } from '../../ui/toast';
import { PasswordField } from './CredentialFields';
import { OfflineNotice } from './OfflineNotice';
import { useAuthRequest } from './useAuthRequest';

/** The password or the Google prompt is both the confirmation and the recent sign-in that the server requires. */
export function DeleteAccountSheet({
  user,
  onClose,
}: {
  user: User;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { auth, billing } = useServices();
  const isOnline = useIsOnline();
  const isBilledByStore = useEntitlement().isPro && billing.openSubscriptionSettings !== null;
  const { isPending, errorCode, sendRequest } = useAuthRequest();
  const { control, handleSubmit } = useForm<EmailCredentials>({
    defaultValues: { email: user.email ?? '', password: '' },
  });
  const hasPassword = user.provider === 'password';

  async function requestGoogleCredentials(): Promise<SignInCredentials> {
    if (!auth.requestGoogleIdToken) throw new AuthError('recentSignInRequired');
    return { googleIdToken: await auth.requestGoogleIdToken() };
  }

  function submitForm(): void {
    void handleSubmit((emailCredentials) =>
      sendRequest(async () => {
        const credentials = hasPassword ? emailCredentials : await requestGoogleCredentials();
        await applySignInTimeout(auth.reauthenticate(credentials));
        await auth.deleteAccount();
        showToast(t('deletion.done'));
      }),
    )();
  }

  return (
    <Sheet
      isOpen
      title={t('deletion.title')}
      description={t('deletion.description')}
      onClose={onClose}
    >
      <View style={styles.form}>
        <OfflineNotice message={t('offline')} />
        {isBilledByStore && (
          <Banner icon={TriangleAlert} tone="warning" message={t('deletion.subscriptionWarning')} />
        )}
        {hasPassword && (
          // The keyboard's key only closes the keyboard: deletion takes a tap on the button that names it.
          <PasswordField control={control} label={t('deletion.passwordLabel')} isNew={false} />
        )}
        {errorCode && (
          <ErrorText
            message={t(
              errorCode === 'invalidCredentials' ? 'deletion.wrongPassword' : `errors.${errorCode}`,
            )}
          />
        )}
        <Button
          label={t(hasPassword ? 'deletion.confirm' : 'deletion.confirmWithGoogle')}
          variant="danger"
          isLoading={isPending}
          isDisabled={!isOnline}
          onPress={submitForm}
        />
        <Button
          label={t('common:cancel')}
          variant="secondary"
          isDisabled={isPending}
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md, paddingTop: spacing.sm } });
