import { createFakeStorage } from '../../testing/fakeDevice';
import { createChunkedStorage } from './chunkedStorage';

const KEY = 'firebase:authUser:api-key:[DEFAULT]';
const LONG_VALUE = '세션😀\n'.repeat(900);

describe('createChunkedStorage', () => {
  test('reads back a value that spans several chunks', async () => {
    const storage = createChunkedStorage(createFakeStorage());
    await storage.setItem(KEY, LONG_VALUE);
    expect(await storage.getItem(KEY)).toBe(LONG_VALUE);
  });

  test('writes only keys and sizes that expo-secure-store accepts', async () => {
    const keychain = createFakeStorage();
    await createChunkedStorage(keychain).setItem(KEY, '😀'.repeat(1200));
    expect(keychain.values.size).toBe(4);
    for (const [key, value] of keychain.values) {
      expect(key).toMatch(/^[\w.-]+$/);
      const utf8ByteCount = encodeURIComponent(value).replace(/%../g, '.').length;
      expect(utf8ByteCount).toBeLessThanOrEqual(2048);
    }
  });

  test('keeps the previous value when a write is interrupted', async () => {
    const keychain = createFakeStorage();
    const storage = createChunkedStorage(keychain);
    await storage.setItem(KEY, 'previous');
    jest.spyOn(keychain, 'setItem').mockRejectedValueOnce(new Error('Keychain is locked'));
    await expect(storage.setItem(KEY, LONG_VALUE)).rejects.toThrow('Keychain is locked');
    expect(await storage.getItem(KEY)).toBe('previous');
  });

  test('leaves nothing behind after a shorter value and a removal', async () => {
    const keychain = createFakeStorage();
    const storage = createChunkedStorage(keychain);
    await storage.setItem(KEY, LONG_VALUE);
    await storage.setItem(KEY, 'short');
    await storage.removeItem(KEY);
    expect(keychain.values.size).toBe(0);
    expect(await storage.getItem(KEY)).toBeNull();
  });
});
