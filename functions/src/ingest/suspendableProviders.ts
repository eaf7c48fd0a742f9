import { millisecondsInMinute } from 'date-fns/constants';
import { mapValues } from 'es-toolkit';
import type { Clock } from '../dependencies';
import type { Providers } from '../sources/providers';
import { isFatalSourceError, SourceError } from '../sources/sourceError';
import type { Lease } from './lease';

/** The SEC blocks an address for ten minutes and extends the block with each further request. */
const SUSPENSION_DURATION = 15 * millisecondsInMinute;

type ProviderMethod = (...parameters: unknown[]) => Promise<unknown>;

/** After a source denies access or reports its quota, no invocation calls it for a while. */
export function createSuspendableProviders(
  providers: Providers,
  lease: Lease,
  clock: Clock,
): Providers {
  function guardMethod(name: keyof Providers, method: ProviderMethod): ProviderMethod {
    return async (...parameters) => {
      if (clock() < (lease.checkpoint.providerResumeTimes?.[name] ?? 0)) {
        throw new SourceError('accessDenied', 'suspended after an earlier refusal', name);
      }
      try {
        return await method(...parameters);
      } catch (error) {
        if (isFatalSourceError(error)) {
          const resumeTimes = lease.checkpoint.providerResumeTimes;
          await lease.saveCheckpoint({
            providerResumeTimes: { ...resumeTimes, [name]: clock() + SUSPENSION_DURATION },
          });
        }
        throw error;
      }
    };
  }

  return mapValues(providers, (provider: object, name) =>
    mapValues(provider, (method: ProviderMethod) => guardMethod(name, method)),
  ) as Providers;
}
