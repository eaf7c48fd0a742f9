import type { DocumentViewerProps } from '@yukgak/mobile/src/services/documentViewer';
import { EmptyState } from '@yukgak/mobile/src/ui/EmptyState';
import { ScrollContent } from '@yukgak/mobile/src/ui/ScrollContent';
import FileText from 'lucide-react-native/icons/file-text';
import { useEffect } from 'react';
import type { ReactElement } from 'react';

/** The browser preview has no WebView and must load no outside host, so it shows the address. */
export function PreviewDocumentViewer({ url, onProgress }: DocumentViewerProps): ReactElement {
  useEffect(() => onProgress(1), [onProgress, url]);
  return (
    <ScrollContent testID="document-viewer">
      <EmptyState icon={FileText} title="On a phone, the original page opens here" message={url} />
    </ScrollContent>
  );
}
