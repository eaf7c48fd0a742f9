import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProPrompt } from '../../components/account/ProPrompt';
import { useProUid } from '../../store/sessionHooks';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { DigestList } from './DigestList';

export function DigestsScreen(): ReactElement {
  const { t } = useTranslation('digests');
  const uid = useProUid();
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      {uid ? <DigestList uid={uid} /> : <ProPrompt message={t('locked')} />}
    </Screen>
  );
}
