import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createFakeStorage } from '../../testing/fakeDevice';
import { createNotifeePush } from './notifeePush';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const LINK = 'yukgak://stock/005930';
const NOTIFICATION = { id: 'notification-1', data: { link: LINK } };

describe('createNotifeePush', () => {
  beforeEach(() => jest.mocked(notifee.getInitialNotification).mockResolvedValue(null));

  test('displays markup in a name as text, with the link for a tap', async () => {
    await createNotifeePush(createFakeStorage()).displayNotification(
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
    createNotifeePush(createFakeStorage()).onNotificationPress(listener);
    const handleEvent = jest.mocked(notifee.onBackgroundEvent).mock.lastCall?.[0];
    const detail = { notification: NOTIFICATION };
    await handleEvent?.({ type: EventType.DISMISSED, detail });
    await handleEvent?.({ type: EventType.PRESS, detail });
    expect(listener.mock.calls).toEqual([[LINK]]);
  });

  test('keeps a tap that arrives before the app listens', () => {
    const push = createNotifeePush(createFakeStorage());
    const handleEvent = jest.mocked(notifee.onForegroundEvent).mock.lastCall?.[0];
    handleEvent?.({ type: EventType.PRESS, detail: { notification: NOTIFICATION } });
    const listener = jest.fn();
    push.onNotificationPress(listener);
    expect(listener.mock.calls).toEqual([[LINK]]);
  });

  test('reports a launching tap once when it arrives by both routes', async () => {
    jest
      .mocked(notifee.getInitialNotification)
      .mockResolvedValue({ notification: NOTIFICATION, pressAction: { id: 'default' } });
    const listener = jest.fn();
    createNotifeePush(createFakeStorage()).onNotificationPress(listener);
    const handleEvent = jest.mocked(notifee.onBackgroundEvent).mock.lastCall?.[0];
    await handleEvent?.({ type: EventType.PRESS, detail: { notification: NOTIFICATION } });
    expect(listener.mock.calls).toEqual([[LINK]]);
  });

  describe('with the status DENIED', () => {
    beforeEach(() => {
      const settings = { authorizationStatus: AuthorizationStatus.DENIED } as never;
      jest.mocked(notifee.getNotificationSettings).mockResolvedValue(settings);
      jest.mocked(notifee.requestPermission).mockResolvedValue(settings);
    });

    test('is undetermined on Android before the first prompt', async () => {
      expect(await createNotifeePush(createFakeStorage()).getPermission()).toBe(
        Platform.OS === 'android' ? 'undetermined' : 'denied',
      );
    });

    test('is denied after a prompt in an earlier launch', async () => {
      const storage = createFakeStorage();
      await createNotifeePush(storage).requestPermission();
      expect(await createNotifeePush(storage).getPermission()).toBe('denied');
    });
  });

  test.each([
    [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
    [AuthorizationStatus.DENIED, 'denied'],
    [AuthorizationStatus.PROVISIONAL, 'granted'],
  ])('maps authorization status %d to %s', async (authorizationStatus, expectedPermission) => {
    jest.mocked(notifee.requestPermission).mockResolvedValue({ authorizationStatus } as never);
    expect(await createNotifeePush(createFakeStorage()).requestPermission()).toBe(
      expectedPermission,
    );
  });
});
