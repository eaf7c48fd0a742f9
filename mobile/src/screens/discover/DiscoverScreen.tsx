import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function DiscoverScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Discover" />
    </Screen>
  );
}
