import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { api } from '../store/api';
import { useAppDispatch } from '../store/hooks';
import { cachesCleared } from '../store/offlineCache';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';

/** Restarting also discards cached data, which would otherwise repeat a crash that it caused. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();

  function discardCachedData(): void {
    dispatch(cachesCleared());
    dispatch(api.util.resetApiState());
  }

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onReset={discardCachedData}>
      {children}
    </ErrorBoundary>
  );
}

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <Screen>
      <ScrollContent contentContainerStyle={styles.content}>
        <EmptyState
          icon={TriangleAlert}
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('crash.restart'), onPress: resetErrorBoundary }}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
