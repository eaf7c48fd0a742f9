import { isWebUrl } from '@yukgak/domain/links';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Linking, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ScreenProps } from '../../app/routes';
import type { DocumentViewerHandle } from '../../services/documentViewer';
import { useServices } from '../../services/services';
import { useIsOnline } from '../../store/connectivitySlice';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { IconButton } from '../../ui/IconButton';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { showToast } from '../../ui/toast';

/** The bar starts partly filled, so that a slow server still shows that the request was sent. */
const MINIMUM_PROGRESS = 0.1;

export function DocumentScreen({ route, navigation }: ScreenProps<'Document'>): ReactElement {
  const { url, title } = route.params;
  const { t } = useTranslation(['document', 'common']);
  const { DocumentViewer } = useServices();
  const { bottom } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const viewerRef = useRef<DocumentViewerHandle>(null);
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const [canGoBack, setCanGoBack] = useState(false);

  // Android's back button steps through the pages before it leaves the screen.
  useEffect(() => {
    if (!canGoBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!navigation.isFocused()) return false;
      viewerRef.current?.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [canGoBack, navigation]);

  function openExternally(externalUrl: string): void {
    if (!isWebUrl(externalUrl)) return showToast(t('unsupportedLink.title'));
    Linking.openURL(externalUrl).catch(() => showToast(t('openFailed')));
  }

  function showFailure(): void {
    setHasFailed(true);
    setCanGoBack(false);
    setProgress(0);
  }

  if (!isWebUrl(url)) {
    return (
      <Screen>
        <ScreenHeader title={title} />
        <ScrollContent>
          <EmptyState
            icon={Link2Off}
            title={t('unsupportedLink.title')}
            message={t('unsupportedLink.message')}
            action={{ label: t('common:close'), onPress: navigation.goBack }}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const actions = (
    <>
      {canGoBack && (
        <IconButton
          icon={Undo2}
          accessibilityLabel={t('previousPage')}
          onPress={() => viewerRef.current?.goBack()}
        />
      )}
      <IconButton
        icon={ExternalLink}
        accessibilityLabel={t('openExternally')}
        onPress={() => openExternally(url)}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={title} actions={actions} />
      {hasFailed ? (
        <ScrollContent>
          <ErrorState
            title={isOnline ? t('errorTitle') : t('common:offline.title')}
            onRetry={() => setHasFailed(false)}
          />
        </ScrollContent>
      ) : (
        <View style={[styles.viewer, { marginBottom: bottom }]}>
          <DocumentViewer
            ref={viewerRef}
            url={url}
            onProgress={setProgress}
            onError={showFailure}
            onHistoryChange={setCanGoBack}
            onOpenWindow={openExternally}
          />
          {progress < 1 && (
            <View
              accessible
              accessibilityRole="progressbar"
              accessibilityLabel={t('loading')}
              aria-valuenow={Math.round(100 * progress)}
              style={styles.progress}
            >
              <ProgressBar
                value={100 * Math.max(MINIMUM_PROGRESS, progress)}
                color="accent"
                height={3}
              />
            </View>
          )}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  progress: { position: 'absolute', top: 0, left: 0, right: 0 },
});
