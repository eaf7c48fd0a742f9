import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function ReportScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Report" />
    </Screen>
  );
}
