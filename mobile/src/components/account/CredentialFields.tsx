import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EmailCredentials } from '../../services/auth/authService';
import { IconButton } from '../../ui/IconButton';
import { TextField } from '../../ui/TextField';

const MINIMUM_PASSWORD_LENGTH = 8;
const MAXIMUM_EMAIL_LENGTH = 254;
// Keyboards append a space to a completed word; the address is trimmed on submission.
const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

interface FieldProps {
  control: Control<EmailCredentials>;
  onSubmit?: () => void;
}

export function EmailField({
  control,
  onSubmit,
  isLast,
}: FieldProps & { isLast: boolean }): ReactElement {
  const { t } = useTranslation('account');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name: 'email',
    rules: {
      required: t('validation.emailRequired'),
      pattern: { value: EMAIL_PATTERN, message: t('errors.invalidEmail') },
    },
  });
  return (
    <TextField
      ref={ref}
      label={t('email')}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={onSubmit}
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      keyboardType="email-address"
      maxLength={MAXIMUM_EMAIL_LENGTH}
      returnKeyType={isLast ? 'send' : 'next'}
      submitBehavior="submit"
      textContentType="username"
    />
  );
}

export function PasswordField({
  control,
  onSubmit,
  label,
  isNew,
}: FieldProps & { label: string; isNew: boolean }): ReactElement {
  const { t } = useTranslation('account');
  const [isRevealed, setIsRevealed] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name: 'password',
    rules: {
      required: t('validation.passwordRequired'),
      minLength: {
        value: isNew ? MINIMUM_PASSWORD_LENGTH : 1,
        message: t('validation.passwordTooShort', { count: MINIMUM_PASSWORD_LENGTH }),
      },
    },
  });
  return (
    <TextField
      ref={ref}
      label={label}
      value={value}
      error={fieldState.error?.message}
      placeholder={isNew ? t('newPasswordHint', { count: MINIMUM_PASSWORD_LENGTH }) : undefined}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={onSubmit}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      returnKeyType="done"
      secureTextEntry={!isRevealed}
      textContentType={isNew ? 'newPassword' : 'password'}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          isPlain
          accessibilityLabel={t(isRevealed ? 'hidePassword' : 'showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
