import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function MarketScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Market" />
    </Screen>
  );
}
