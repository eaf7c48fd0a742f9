import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildStockLink } from '@yukgak/domain/deepLinks';

import { updatePreferences } from '../../store/preferencesSlice';
import {
  ALERT_PATH,
  CODE,
  PUBLIC_DOCUMENTS,
  renderStock,
  submitCredentials,
} from '../../testing/accountScenario';
import { TEST_USER } from '../../testing/fakeAuth';
import { TEST_PUSH_TOKEN } from '../../testing/fakePush';
import { pressButton } from '../../testing/interactions';
import { advanceTime, renderScreen } from '../../testing/renderApp';
import { buildAlertDocument } from '../../testing/userDocuments';

describe('alerts', () => {
  test('the bell signs a guest in and saves a threshold one above the default of 5', async () => {
    const { database } = await renderStock();
    await pressButton('Set alert');
    await submitCredentials();
    await pressButton('Raise the threshold');
    await pressButton('Save alert');
    expect(database.documents.get(ALERT_PATH)).toEqual({
      userId: TEST_USER.uid,
      code: CODE,
      threshold: 6,
      enabled: true,
      pushToken: TEST_PUSH_TOKEN,
      language: 'en',
      schemaVersion: 1,
    });
  });

  test('a failed save keeps the sheet and its threshold', async () => {
    const { database } = await renderStock({ user: TEST_USER });
    database.failRequests(ALERT_PATH);
    await pressButton('Set alert');
    await pressButton('10 points');
    await pressButton('Save alert');
    expect(screen.getByText('Couldn’t save the change. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('10 points or more in a day')).toBeOnTheScreen();
  });

  test('the settings remove an alert', async () => {
    const { database } = await renderScreen('AlertSettings', {
      user: TEST_USER,
      documents: { ...PUBLIC_DOCUMENTS, ...buildAlertDocument(CODE) },
    });
    await pressButton('Edit alert for Company 000001');
    await pressButton('Remove alert');
    expect(database.documents.has(ALERT_PATH)).toBe(false);
  });

  test('a toggle keeps the threshold, also when permission is denied', async () => {
    const { database } = await renderScreen('AlertSettings', {
      user: TEST_USER,
      documents: {
        ...PUBLIC_DOCUMENTS,
        ...buildAlertDocument(CODE, { enabled: false, threshold: 9 }),
      },
      prepare: ({ push }) => push.setPermission('denied'),
    });
    fireEvent.press(screen.getByRole('switch', { name: 'Company 000001' }));
    await advanceTime();
    expect(screen.getByText('Enable notifications in system settings.')).toBeOnTheScreen();
    expect(database.documents.get(ALERT_PATH)).toMatchObject({ enabled: true, threshold: 9 });
  });

  test('follow a change of language', async () => {
    const { database, store } = await renderScreen('Inbox', {
      user: TEST_USER,
      documents: buildAlertDocument(CODE),
    });
    act(() => void store.dispatch(updatePreferences({ language: 'ko' })));
    await advanceTime();
    expect(database.documents.get(ALERT_PATH)).toMatchObject({ language: 'ko' });
  });

  test('a message is displayed, and a tap on it opens the stock', async () => {
    const { push, navigation } = await renderScreen('Inbox', { user: TEST_USER });
    const message = { title: 'Title', body: 'Body', link: buildStockLink('BRK.B') };
    act(() => push.receiveMessage(message));
    expect(push.displayedMessages).toEqual([message]);
    act(() => push.pressNotification(message.link));
    await advanceTime();
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'StockDetail',
      params: { code: 'BRK.B' },
    });
  });
});
