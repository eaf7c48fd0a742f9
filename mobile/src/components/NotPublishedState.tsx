import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';

/** The server answered, but has not published this data yet. */
export function NotPublishedState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  return (
    <EmptyState
      icon={CalendarClock}
      title={t('notPublished.title')}
      message={t('notPublished.message')}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  );
}
