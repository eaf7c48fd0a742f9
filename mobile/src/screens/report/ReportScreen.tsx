import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../app/routes';
import { ProPrompt } from '../../components/account/ProPrompt';
import { useProUid } from '../../store/sessionHooks';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Report } from './Report';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation('digests');
  const uid = useProUid();
  return (
    <Screen>
      <ScreenHeader title={t('reportTitle')} />
      {uid ? (
        <Report uid={uid} weekOf={route.params.weekOf} />
      ) : (
        <ProPrompt message={t('locked')} />
      )}
    </Screen>
  );
}
