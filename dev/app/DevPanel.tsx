import { useServices } from '@yukgak/mobile/src/services/services';
import { alertsApi } from '@yukgak/mobile/src/store/alerts';
import { useAppDispatch } from '@yukgak/mobile/src/store/hooks';
import { useUser } from '@yukgak/mobile/src/store/sessionHooks';
import { signOutUser } from '@yukgak/mobile/src/store/sessionThunks';
import { spacing } from '@yukgak/mobile/src/theme/tokens';
import { SectionLabel } from '@yukgak/mobile/src/ui/SectionLabel';
import { SegmentedControl } from '@yukgak/mobile/src/ui/SegmentedControl';
import { Sheet } from '@yukgak/mobile/src/ui/Sheet';
import { SwitchRow } from '@yukgak/mobile/src/ui/SwitchRow';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TEST_LOGINS } from '../control/testLogins';
import { DevAction } from './DevAction';
import { updateDevSettings, useDevSettings } from './devSettings';
import { deliverPushMessages } from './fakePush';
import { callControlServer } from './serverAddress';

const PURCHASE_RESULT_OPTIONS = [
  { value: 'success', label: 'Succeeds' },
  { value: 'cancelled', label: 'Cancelled' },
  { value: 'failed', label: 'Fails' },
] as const;
const AGE_DAY_COUNTS = [5, 15];

async function publishNextDay(): Promise<void> {
  updateDevSettings({ session: await callControlServer('publishNextDay', null) });
  await deliverPushMessages();
}

async function expireSubscription(uid: string): Promise<void> {
  await callControlServer('expirePro', { uid });
  // Otherwise Restore would bring the subscription back.
  updateDevSettings({ receipt: null });
}

export function DevPanel(): ReactElement {
  const { auth } = useServices();
  const dispatch = useAppDispatch();
  const user = useUser();
  const { isPanelOpen, isOffline, pushPermission, nextPurchaseResult } = useDevSettings();

  async function switchUser(login: { email: string; password: string }): Promise<void> {
    if (user) await dispatch(signOutUser(user.uid));
    await auth.signIn(login);
  }

  function setIsPushDenied(isDenied: boolean): void {
    updateDevSettings({ pushPermission: isDenied ? 'denied' : 'granted' });
    dispatch(alertsApi.util.invalidateTags(['PushPermission']));
  }

  return (
    <Sheet
      isOpen={isPanelOpen}
      title="Dev panel"
      onClose={() => updateDevSettings({ isPanelOpen: false })}
    >
      <SectionLabel label="Test logins" trailing={user?.email ?? 'Guest'} />
      <View style={styles.actions}>
        <DevAction label="Free user" onRun={() => switchUser(TEST_LOGINS.free)} />
        <DevAction label="PRO user" onRun={() => switchUser(TEST_LOGINS.pro)} />
      </View>
      <SectionLabel label="Server" />
      <View style={styles.actions}>
        <DevAction label="Publish the next day" onRun={publishNextDay} />
        {user && (
          <>
            <DevAction
              label="Grant PRO"
              onRun={() => callControlServer('grantPro', { uid: user.uid })}
            />
            <DevAction label="Expire PRO" onRun={() => expireSubscription(user.uid)} />
            {AGE_DAY_COUNTS.map((dayCount) => (
              <DevAction
                key={dayCount}
                label={`Age watchlist ${dayCount} days`}
                onRun={() => callControlServer('ageWatchlist', { uid: user.uid, dayCount })}
              />
            ))}
          </>
        )}
      </View>
      <SectionLabel label="Next purchase" />
      <SegmentedControl
        accessibilityLabel="Next purchase"
        options={PURCHASE_RESULT_OPTIONS}
        value={nextPurchaseResult}
        isFullWidth
        onChange={(value) => updateDevSettings({ nextPurchaseResult: value })}
      />
      <SwitchRow
        title="Deny push permission"
        value={pushPermission === 'denied'}
        onChange={setIsPushDenied}
      />
      <SwitchRow
        title="Offline"
        value={isOffline}
        onChange={(value) => updateDevSettings({ isOffline: value })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
