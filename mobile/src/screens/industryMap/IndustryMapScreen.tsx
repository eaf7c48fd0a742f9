import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function IndustryMapScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="IndustryMap" />
    </Screen>
  );
}
