import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function StockDetailScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="StockDetail" />
    </Screen>
  );
}
