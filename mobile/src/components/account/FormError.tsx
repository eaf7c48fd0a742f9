import type { ReactElement } from 'react';

import { Text } from '../../ui/Text';

/** The failure of a whole form. Inside a sheet it replaces a toast, which the keyboard could cover. */
export function FormError({ message }: { message: string }): ReactElement {
  return (
    <Text accessibilityRole="alert" accessibilityLiveRegion="polite" size={13} color="danger">
      {message}
    </Text>
  );
}
