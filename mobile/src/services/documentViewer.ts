import type { ComponentType, Ref } from 'react';

export interface DocumentViewerHandle {
  goBack: () => void;
}

export interface DocumentViewerProps {
  /** An http or https URL. */
  url: string;
  /** `progress` runs from 0 to 1 for each page that loads. */
  onProgress: (progress: number) => void;
  onError: () => void;
  /** Reports whether the user has followed a link and can return to an earlier page. */
  onHistoryChange: (canGoBack: boolean) => void;
  /** Called for a link that asks for a new window. */
  onOpenWindow: (url: string) => void;
  ref: Ref<DocumentViewerHandle>;
}

/** Displays a filing or a news article inside the app. */
export type DocumentViewer = ComponentType<DocumentViewerProps>;
