import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function CompareScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Compare" />
    </Screen>
  );
}
