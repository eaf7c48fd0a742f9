import AsyncStorage from '@react-native-async-storage/async-storage';
import { FUNCTIONS_REGION } from '@yukgak/domain/markets';
import { createFirebaseAuth } from '@yukgak/mobile/src/services/auth/firebaseAuth';
import { createSecurePersistence } from '@yukgak/mobile/src/services/auth/securePersistence';
import { createBillingService } from '@yukgak/mobile/src/services/billing/createBillingService';
import { createCallFunction } from '@yukgak/mobile/src/services/callFunction';
import { createFirestoreDatabase } from '@yukgak/mobile/src/services/firestoreDatabase';
import type { Services } from '@yukgak/mobile/src/services/services';
import { WebViewDocumentViewer } from '@yukgak/mobile/src/services/WebViewDocumentViewer';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { Appearance, Platform } from 'react-native';

import { DEV_PROJECT_ID } from '../ports';
import { devClock } from './devClock';
import { fakePurchaseStore } from './fakePurchaseStore';
import { fakePush } from './fakePush';
import { PreviewDocumentViewer } from './PreviewDocumentViewer';
import { SERVER_HOST, SERVER_PORTS } from './serverAddress';
import { switchableConnectivity } from './switchableConnectivity';

/** The Auth emulator accepts unsigned claims in place of a Google ID token. */
async function requestFakeGoogleIdToken(): Promise<string> {
  return JSON.stringify({
    sub: 'google-test-user',
    email: 'google@example.com',
    email_verified: true,
  });
}

/** The production services pointed at the emulators, with stand-ins for what has no emulator. */
export function createDevServices(): Services {
  const isBrowserPreview = Platform.OS === 'web';
  const app = initializeApp({ projectId: DEV_PROJECT_ID, apiKey: 'demo-api-key' });

  const firebaseAuth = initializeAuth(app, {
    persistence: isBrowserPreview ? browserLocalPersistence : createSecurePersistence(),
  });
  connectAuthEmulator(firebaseAuth, `http://${SERVER_HOST}:${SERVER_PORTS.auth}`, {
    disableWarnings: true,
  });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, SERVER_HOST, SERVER_PORTS.firestore);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectFunctionsEmulator(functions, SERVER_HOST, SERVER_PORTS.functions);

  const callFunction = createCallFunction(functions);
  const database = createFirestoreDatabase(firestore);
  const auth = createFirebaseAuth({
    auth: firebaseAuth,
    callFunction,
    requestGoogleIdToken: requestFakeGoogleIdToken,
  });
  return {
    auth,
    billing: createBillingService({
      auth,
      database,
      callFunction,
      purchaseStore: fakePurchaseStore,
    }),
    clock: devClock,
    connectivity: switchableConnectivity,
    database,
    DocumentViewer: isBrowserPreview ? PreviewDocumentViewer : WebViewDocumentViewer,
    push: fakePush,
    // React Native for Web has no `setColorScheme`.
    setNativeColorScheme: isBrowserPreview ? () => undefined : Appearance.setColorScheme,
    storage: AsyncStorage,
  };
}
