import { createContext, useContext } from 'react';

import type { AuthService } from './auth/authService';
import type { BillingService } from './billing/billingService';
import type { Connectivity } from './connectivity';
import type { Database } from './database';
import type { DocumentViewer } from './documentViewer';
import type { PushService } from './push/pushService';

export interface Clock {
  /** Epoch milliseconds. */
  getTime(): number;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Everything that reaches outside the app. An entry point passes these to `createApp`. */
export interface Services {
  auth: AuthService;
  billing: BillingService;
  clock: Clock;
  connectivity: Connectivity;
  database: Database;
  DocumentViewer: DocumentViewer;
  push: PushService;
  /** Sets the scheme of what the system draws: scroll bars, the share sheet and the web view. */
  setNativeColorScheme: (scheme: 'light' | 'dark' | 'unspecified') => void;
  storage: KeyValueStorage;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices must be called inside AppProviders');
  return services;
}
