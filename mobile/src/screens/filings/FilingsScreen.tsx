import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function FilingsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Filings" />
    </Screen>
  );
}
