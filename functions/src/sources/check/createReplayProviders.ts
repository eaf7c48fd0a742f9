import { mapValues } from 'es-toolkit';
import { createLiveProviders } from '../createLiveProviders';
import { PRODUCTION_CONNECTION } from '../productionConnection';
import type { Providers } from '../providers';
import type { ConnectionSettings } from '../sourceSettings';

/** The production adapters with `fetch` replaced, so that no request leaves the process. */
export function createReplayProviders(fetch: ConnectionSettings['fetch']): Providers {
  const hosts = mapValues(PRODUCTION_CONNECTION.hosts, (hostSettings, host) => ({
    ...hostSettings,
    baseUrl: `http://${host}.invalid`,
    requestsPerSecond: Infinity,
  }));
  return createLiveProviders({
    credentials: { krxKey: '', openDartKey: '', ecosKey: '', secContact: '' },
    connection: { hosts, retryLimit: 0, retryDelayMs: 0, fetch },
  });
}
