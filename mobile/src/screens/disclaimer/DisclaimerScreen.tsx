import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function DisclaimerScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Disclaimer" />
    </Screen>
  );
}
