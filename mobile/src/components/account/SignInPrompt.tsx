import type { LucideIcon } from 'lucide-react-native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui/EmptyState';
import { useRequireUser } from './requireUser';

interface SignInPromptProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
}

/** What a guest sees in place of content that needs an account. */
export function SignInPrompt({ icon = UserRound, ...text }: SignInPromptProps): ReactElement {
  const { t } = useTranslation('account');
  const requireUser = useRequireUser();
  return (
    <EmptyState
      {...text}
      icon={icon}
      action={{ label: t('signIn'), onPress: () => requireUser('general') }}
    />
  );
}
