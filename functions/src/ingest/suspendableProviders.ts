import { millisecondsInMinute } from 'date-fns/constants';
import { mapValues } from 'es-toolkit';
import type { Clock } from '../dependencies';
import type { PortalProvider, Providers, UsPortalProvider } from '../sources/providers';
import { isFatalSourceError, SourceError } from '../sources/sourceError';
import type { SourceHost } from '../sources/sourceSettings';
import type { Lease } from './lease';

/** The SEC blocks an address for ten minutes and extends the block with each further request. */
const SUSPENSION_DURATION = 15 * millisecondsInMinute;

/**
 * The methods that use another host than the rest of their provider. A refusal there must not
 * suspend the requests that the scores need.
 */
const SECONDARY_HOSTS: Partial<Record<string, SourceHost>> = {
  fetchMarketFlows: 'naverStock',
  fetchStockFlows: 'naverStock',
  fetchPopularCodes: 'naverStock',
  fetchClosingPrices: 'naverPolling',
  fetchPortalCode: 'naverMobile',
} satisfies Partial<Record<keyof (PortalProvider & UsPortalProvider), SourceHost>>;

type ProviderMethod = (...parameters: unknown[]) => Promise<unknown>;

/** After a source denies access or reports its quota, no invocation calls it for a while. */
export function createSuspendableProviders(
  providers: Providers,
  lease: Lease,
  clock: Clock,
): Providers {
  function guardMethod(sourceName: string, method: ProviderMethod): ProviderMethod {
    return async (...parameters) => {
      if (clock() < (lease.checkpoint.sourceResumeTimes?.[sourceName] ?? 0)) {
        throw new SourceError('accessDenied', 'suspended after an earlier refusal', sourceName);
      }
      try {
        return await method(...parameters);
      } catch (error) {
        if (isFatalSourceError(error)) {
          const resumeTimes = lease.checkpoint.sourceResumeTimes;
          await lease.saveCheckpoint({
            sourceResumeTimes: { ...resumeTimes, [sourceName]: clock() + SUSPENSION_DURATION },
          });
        }
        throw error;
      }
    };
  }

  return mapValues(providers, (provider: object, providerName) =>
    mapValues(provider, (method: ProviderMethod, methodName: string) =>
      guardMethod(SECONDARY_HOSTS[methodName] ?? providerName, method),
    ),
  ) as Providers;
}
