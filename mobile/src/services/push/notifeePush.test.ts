import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotifeePush } from './notifeePush';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const LINK = 'yukgak://stock/005930';

describe('createNotifeePush', () => {
  beforeEach(() => jest.mocked(notifee.getInitialNotification).mockResolvedValue(null));

  test('displays markup in a name as text, with the link for a tap', async () => {
    await createNotifeePush().displayNotification(
      { title: 'KT&G <b>', body: 'Body', link: LINK },
      'Alerts',
    );
    expect(jest.mocked(notifee.displayNotification).mock.lastCall?.[0]).toMatchObject({
      title: Platform.OS === 'android' ? 'KT&amp;G &lt;b>' : 'KT&G <b>',
      data: { link: LINK },
    });
  });

  test('reports a tap and ignores a dismissal', async () => {
    const listener = jest.fn();
    createNotifeePush().onNotificationPress(listener);
    const handleEvent = jest.mocked(notifee.onBackgroundEvent).mock.lastCall?.[0];
    const detail = { notification: { data: { link: LINK } } };
    await handleEvent?.({ type: EventType.DISMISSED, detail });
    await handleEvent?.({ type: EventType.PRESS, detail });
    expect(listener.mock.calls).toEqual([[LINK]]);
  });

  test('keeps a tap that arrives before the app listens', () => {
    const push = createNotifeePush();
    const handleEvent = jest.mocked(notifee.onForegroundEvent).mock.lastCall?.[0];
    handleEvent?.({ type: EventType.PRESS, detail: { notification: { data: { link: LINK } } } });
    const listener = jest.fn();
    push.onNotificationPress(listener);
    expect(listener.mock.calls).toEqual([[LINK]]);
  });

  test.each([
    [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
    [AuthorizationStatus.DENIED, 'denied'],
    [AuthorizationStatus.PROVISIONAL, 'granted'],
  ])('maps authorization status %d to %s', async (authorizationStatus, expectedPermission) => {
    jest.mocked(notifee.requestPermission).mockResolvedValue({ authorizationStatus } as never);
    expect(await createNotifeePush().requestPermission()).toBe(expectedPermission);
  });
});
