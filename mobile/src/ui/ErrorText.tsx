import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './Text';

/** The error of a field or a form. It announces itself, because iOS has no live regions. */
export function ErrorText({ message }: { message: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Text accessibilityRole="alert" size={13} color="danger">
      {message}
    </Text>
  );
}
