import { useImperativeHandle } from 'react';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { DocumentViewerProps } from '../services/documentViewer';

/** Shows its URL. Tests drive it with `fireEvent(viewer, 'progress' | 'error' | …)`. */
export function FakeDocumentViewer({
  url,
  onHistoryChange,
  ref,
}: DocumentViewerProps): ReactElement {
  useImperativeHandle(ref, () => ({ goBack: () => onHistoryChange(false) }));
  return (
    <View testID="document-viewer">
      <Text>{url}</Text>
    </View>
  );
}
