import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProPrompt } from '../../components/account/ProPrompt';
import { useProUid } from '../../store/sessionHooks';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { TimelineList } from './TimelineList';

export function TimelineScreen(): ReactElement {
  const { t } = useTranslation('watchlist');
  const uid = useProUid();
  return (
    <Screen>
      <ScreenHeader title={t('timeline.title')} />
      {uid ? <TimelineList uid={uid} /> : <ProPrompt message={t('timeline.locked')} />}
    </Screen>
  );
}
