import { ALERT_THRESHOLD } from '@yukgak/domain/documents/users';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAlerts } from '../../store/alertHooks';
import { alertsApi } from '../../store/alerts';
import { useIsOnline } from '../../store/connectivitySlice';
import { useAppDispatch } from '../../store/hooks';
import type { UserStockKey } from '../../store/watchItems';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { Sheet } from '../../ui/Sheet';
import { showToast } from '../../ui/toast';
import { OfflineNotice } from './OfflineNotice';
import { PushPermissionBanner } from './PushPermissionBanner';
import { ThresholdStepper } from './ThresholdStepper';
import { useSaveAlert } from './useSaveAlert';

interface AlertSheetProps extends UserStockKey {
  name: string;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function AlertSheet({ uid, code, name, onClose }: AlertSheetProps): ReactElement {
  const { t } = useTranslation('alerts');
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const saveAlert = useSaveAlert({ uid, code });
  const savedAlert = useAlerts().currentData?.find((alert) => alert.code === code);
  const [editedThreshold, setEditedThreshold] = useState<number | null>(null);
  const [status, setStatus] = useState<'idle' | 'saving' | 'removing' | 'failed'>('idle');
  const threshold = editedThreshold ?? savedAlert?.threshold ?? ALERT_THRESHOLD.default;

  async function finishRequest(request: Promise<unknown>, successMessage: string): Promise<void> {
    try {
      await request;
      showToast(successMessage);
      onClose();
    } catch {
      setStatus('failed');
    }
  }

  function saveThreshold(): void {
    setStatus('saving');
    void finishRequest(saveAlert({ enabled: true, threshold }), t('saved'));
  }

  function removeAlert(): void {
    setStatus('removing');
    void finishRequest(
      dispatch(alertsApi.endpoints.removeAlert.initiate({ uid, code })).unwrap(),
      t('removed'),
    );
  }

  return (
    <Sheet
      isOpen
      title={t('sheetTitle')}
      description={t('sheetDescription', { name })}
      onClose={onClose}
    >
      <View style={styles.body}>
        <ThresholdStepper value={threshold} onChange={setEditedThreshold} />
        <OfflineNotice message={t('offline')} />
        <PushPermissionBanner />
        {status === 'failed' && <ErrorText message={t('saveFailed')} />}
        <Button
          label={t('save')}
          isLoading={status === 'saving'}
          isDisabled={!isOnline || status === 'removing'}
          onPress={saveThreshold}
        />
        {savedAlert && (
          <Button
            label={t('remove')}
            variant="danger"
            isLoading={status === 'removing'}
            isDisabled={!isOnline || status === 'saving'}
            onPress={removeAlert}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.md } });
