import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../app/routes';
import { EmptyState } from '../../ui/EmptyState';
import { ScrollContent } from '../../ui/ScrollContent';

/** The body of a PRO screen that was reached by a link, or that is open when the subscription ends. */
export function ProPrompt({ message }: { message: string }): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const navigation = useAppNavigation();
  return (
    <ScrollContent>
      <EmptyState
        icon={Lock}
        title={t('gateTitle')}
        message={message}
        action={{ label: t('common:seePro'), onPress: () => navigation.navigate('Paywall') }}
      />
    </ScrollContent>
  );
}
