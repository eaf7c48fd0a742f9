import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../store/connectivitySlice';
import type { QueryState } from '../store/queryState';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';

export interface QueryFallbackProps {
  query: QueryState<unknown>;
  skeleton: ReactNode;
  errorTitle?: string;
}

/** What stands in for a query that has no data yet: its skeleton, the offline state or the error. */
export function QueryFallback({ query, skeleton, errorTitle }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();
  if (!query.isError) return skeleton;

  if (!isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('offline.title')}
        message={t('offline.message')}
        action={{ label: t('retry'), onPress: query.refetch }}
      />
    );
  }
  const message =
    query.error?.code === 'unsupportedSchema' ? t('error.unsupportedSchema') : undefined;
  return <ErrorState title={errorTitle} message={message} onRetry={query.refetch} />;
}
