import { createTestServices } from '../testing/createTestServices';
import type { TestServices } from '../testing/createTestServices';
import { TEST_USER } from '../testing/fakeAuth';
import { buildAlertDocument, buildWatchDocument } from '../testing/userDocuments';
import { alertsApi } from './alerts';
import { userChanged } from './sessionSlice';
import { createPersistedStore } from './store';
import type { PersistedStore } from './store';
import { selectAlerts, selectWatchItems } from './userDataSlice';
import { watchItemsApi } from './watchItems';

const { uid } = TEST_USER;
const code = '000001';

async function createSignedInStore(
  documents: Record<string, object>,
): Promise<TestServices & PersistedStore> {
  const services = createTestServices({ documents });
  const persistedStore = createPersistedStore(services);
  await jest.advanceTimersByTimeAsync(0);
  persistedStore.store.dispatch(userChanged(TEST_USER));
  return { ...services, ...persistedStore };
}

describe('a read that began before a deletion', () => {
  /** The next query answers late with the present documents, and every later one fails. */
  function delayNextQuery({ database }: TestServices): void {
    const documents = [...database.documents.values()];
    jest
      .spyOn(database, 'queryDocuments')
      .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1000, documents)))
      .mockRejectedValue(new Error('Connection reset'));
  }

  test('does not restore the watch item', async () => {
    const { store, ...services } = await createSignedInStore(buildWatchDocument(code));
    delayNextQuery(services);
    void store.dispatch(watchItemsApi.endpoints.getWatchItems.initiate(uid));
    await store.dispatch(watchItemsApi.endpoints.removeWatchItem.initiate({ uid, code }));
    await jest.advanceTimersByTimeAsync(1000);
    expect(selectWatchItems(store.getState())).toEqual([]);
  });

  test('does not restore the alert', async () => {
    const { store, ...services } = await createSignedInStore(buildAlertDocument(code));
    delayNextQuery(services);
    void store.dispatch(alertsApi.endpoints.getAlerts.initiate(uid));
    await store.dispatch(alertsApi.endpoints.removeAlert.initiate({ uid, code }));
    await jest.advanceTimersByTimeAsync(1000);
    expect(selectAlerts(store.getState())).toEqual([]);
  });
});

test.each([
  [true, 'granted'],
  [false, 'undetermined'],
])(
  'on a new device, an alert with enabled %s leaves permission %s',
  async (enabled, expectedPermission) => {
    const { store, push } = await createSignedInStore(buildAlertDocument(code, { enabled }));
    await store.dispatch(alertsApi.endpoints.registerDevice.initiate({ uid, language: 'en' }));
    expect(await push.getPermission()).toBe(expectedPermission);
  },
);
