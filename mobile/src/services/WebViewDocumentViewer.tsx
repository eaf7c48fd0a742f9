import { isWebUrl } from '@yukgak/domain/links';
import { useImperativeHandle, useRef } from 'react';
import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { DocumentViewerProps } from './documentViewer';

// WebView hands a URL outside `originWhitelist` to the operating system, which would launch another
// app. Listing every origin routes each navigation through `isNavigationAllowed` instead.
const ALL_ORIGINS = ['*'];

function isNavigationAllowed({ url }: { url: string }): boolean {
  // A frame loads `about:blank` before its own source.
  return isWebUrl(url) || url === 'about:blank';
}

export function WebViewDocumentViewer({
  url,
  onProgress,
  onError,
  onHistoryChange,
  onOpenWindow,
  ref,
}: DocumentViewerProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ goBack: () => webViewRef.current?.goBack() }), []);

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isNavigationAllowed}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onNavigationStateChange={({ canGoBack }) => onHistoryChange(canGoBack)}
      onOpenWindow={({ nativeEvent }) => onOpenWindow(nativeEvent.targetUrl)}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
