import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function DigestsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Digests" />
    </Screen>
  );
}
