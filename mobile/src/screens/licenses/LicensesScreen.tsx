import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function LicensesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Licenses" />
    </Screen>
  );
}
