import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function IndustrySearchScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="IndustrySearch" />
    </Screen>
  );
}
