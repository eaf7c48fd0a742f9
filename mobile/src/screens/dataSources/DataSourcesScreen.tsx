import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function DataSourcesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="DataSources" />
    </Screen>
  );
}
