import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function RevisionsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Revisions" />
    </Screen>
  );
}
