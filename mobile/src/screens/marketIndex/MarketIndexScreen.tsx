import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function MarketIndexScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="MarketIndex" />
    </Screen>
  );
}
