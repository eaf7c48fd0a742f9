import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../i18n/i18n';
import type { EmailCredentials } from '../../services/auth/authService';
import { applySignInTimeout } from '../../services/auth/signInTimeout';
import { useServices } from '../../services/services';
import { useIsOnline } from '../../store/connectivitySlice';
import { spacing } from '../../theme/tokens';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { Sheet } from '../../ui/Sheet';
import { EmailField, PasswordField } from './CredentialFields';
import { LegalLinks } from './LegalLinks';
import { OfflineNotice } from './OfflineNotice';
import type { SignInReason } from './requireUser';
import { useAuthRequest } from './useAuthRequest';

type Mode = 'signIn' | 'createAccount' | 'resetPassword';

interface SignInSheetProps {
  /** Null while the sheet is closed. What was typed is kept for the next opening. */
  reason: SignInReason | null;
  onClose: () => void;
}

export function SignInSheet({ reason, onClose }: SignInSheetProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { auth } = useServices();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const [mode, setMode] = useState<Mode>('signIn');
  const [resetEmail, setResetEmail] = useState<string | null>(null);
  const emailRequest = useAuthRequest();
  const googleRequest = useAuthRequest();
  const { control, handleSubmit, setFocus, clearErrors, unregister } = useForm<EmailCredentials>({
    defaultValues: { email: '', password: '' },
  });
  const { requestGoogleIdToken } = auth;
  const isResetting = mode === 'resetPassword';
  const errorCode = emailRequest.errorCode ?? googleRequest.errorCode;

  function switchMode(nextMode: Mode): void {
    if (nextMode === 'resetPassword') unregister('password', { keepDefaultValue: true });
    clearErrors();
    emailRequest.clearError();
    googleRequest.clearError();
    setResetEmail(null);
    setMode(nextMode);
  }

  async function sendCredentials({ email, password }: EmailCredentials): Promise<void> {
    if (mode === 'signIn') return auth.signIn({ email, password });
    if (mode === 'createAccount') return auth.createAccount({ email, password });
    await auth.sendPasswordReset(email, language);
    switchMode('signIn');
    setResetEmail(email);
  }

  function submitForm(): void {
    googleRequest.clearError();
    void handleSubmit(({ email, password }) =>
      emailRequest.sendRequest(() =>
        applySignInTimeout(sendCredentials({ email: email.trim(), password })),
      ),
    )();
  }

  function signInWithGoogle(requestIdToken: () => Promise<string>): void {
    emailRequest.clearError();
    // The timeout excludes the time that the user spends on Google's page.
    void googleRequest.sendRequest(async () =>
      applySignInTimeout(auth.signIn({ googleIdToken: await requestIdToken() })),
    );
  }

  return (
    <Sheet
      isOpen={reason !== null}
      title={t(`modes.${mode}.title`)}
      description={isResetting ? t('resetDescription') : t(`reasons.${reason ?? 'general'}`)}
      onClose={onClose}
    >
      <View style={styles.form}>
        <OfflineNotice message={t('offline')} />
        {resetEmail !== null && (
          <Banner icon={MailCheck} message={t('resetSent', { email: resetEmail })} />
        )}
        <EmailField
          control={control}
          isLast={isResetting}
          onSubmit={isResetting ? submitForm : () => setFocus('password')}
        />
        {!isResetting && (
          <PasswordField
            control={control}
            label={t('password')}
            isNew={mode === 'createAccount'}
            onSubmit={submitForm}
          />
        )}
        {errorCode && <ErrorText message={t(`errors.${errorCode}`)} />}
        <Button
          label={
            emailRequest.errorCode === 'timeout' ? t('common:retry') : t(`modes.${mode}.submit`)
          }
          isLoading={emailRequest.isPending}
          isDisabled={!isOnline || googleRequest.isPending}
          onPress={submitForm}
        />
        {requestGoogleIdToken && !isResetting && (
          <Button
            label={t('continueWithGoogle')}
            variant="secondary"
            isLoading={googleRequest.isPending}
            isDisabled={!isOnline || emailRequest.isPending}
            onPress={() => signInWithGoogle(requestGoogleIdToken)}
          />
        )}
        <View style={styles.links}>
          {mode === 'signIn' ? (
            <>
              <Button
                label={t('switchToCreate')}
                variant="link"
                size="small"
                onPress={() => switchMode('createAccount')}
              />
              <Button
                label={t('forgotPassword')}
                variant="link"
                size="small"
                onPress={() => switchMode('resetPassword')}
              />
            </>
          ) : (
            <Button
              label={t('switchToSignIn')}
              variant="link"
              size="small"
              onPress={() => switchMode('signIn')}
            />
          )}
          {mode === 'createAccount' && <LegalLinks />}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingTop: spacing.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
