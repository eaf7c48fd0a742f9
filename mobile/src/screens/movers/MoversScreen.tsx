import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function MoversScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Movers" />
    </Screen>
  );
}
