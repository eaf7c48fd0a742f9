import AsyncStorage from '@react-native-async-storage/async-storage';
import { FUNCTIONS_REGION } from '@yukgak/domain/markets';
import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { Appearance, Platform } from 'react-native';

import { createApp } from './src/app/createApp';
import { getAppConfig } from './src/services/appConfig';
import { createFirebaseAuth } from './src/services/auth/firebaseAuth';
import { createGoogleSignIn } from './src/services/auth/googleSignIn';
import { createSecurePersistence } from './src/services/auth/securePersistence';
import { createBillingService } from './src/services/billing/createBillingService';
import { createCallFunction } from './src/services/callFunction';
import { createFirestoreDatabase } from './src/services/firestoreDatabase';
import { networkConnectivity } from './src/services/networkConnectivity';
import { createNotifeePush } from './src/services/push/notifeePush';
import { WebViewDocumentViewer } from './src/services/WebViewDocumentViewer';

const config = getAppConfig();
const firebaseApp = initializeApp(config.firebase);
const database = createFirestoreDatabase(getFirestore(firebaseApp));
const callFunction = createCallFunction(getFunctions(firebaseApp, FUNCTIONS_REGION));
const auth = createFirebaseAuth({
  auth: initializeAuth(firebaseApp, { persistence: createSecurePersistence() }),
  callFunction,
  requestGoogleIdToken: createGoogleSignIn(Platform.select(config.googleClientIds)),
});

registerRootComponent(
  createApp({
    auth,
    billing: createBillingService({ auth, database, callFunction, purchaseStore: null }),
    clock: { getTime: Date.now },
    connectivity: networkConnectivity,
    database,
    DocumentViewer: WebViewDocumentViewer,
    push: createNotifeePush(AsyncStorage),
    setNativeColorScheme: Appearance.setColorScheme,
    storage: AsyncStorage,
  }),
);
