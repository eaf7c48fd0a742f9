import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { getReactNativePersistence } from 'firebase/auth';
import type { Persistence } from 'firebase/auth';

import { createChunkedStorage } from './chunkedStorage';

/** Keeps the Firebase session in the iOS Keychain or the Android Keystore. */
export function createSecurePersistence(): Persistence {
  return getReactNativePersistence(
    createChunkedStorage({
      getItem: getItemAsync,
      setItem: setItemAsync,
      removeItem: deleteItemAsync,
    }),
  );
}
