import type { CallableErrorReason, Callables } from '@yukgak/domain/callables';
import { FunctionsError, httpsCallable } from 'firebase/functions';
import type { Functions } from 'firebase/functions';

export type CallFunction = <TName extends keyof Callables>(
  name: TName,
  request: Callables[TName]['request'],
) => Promise<Callables[TName]['response']>;

const CALL_TIMEOUT_MS = 30_000;

export function createCallFunction(functions: Functions): CallFunction {
  return async function callFunction<TName extends keyof Callables>(
    name: TName,
    request: Callables[TName]['request'],
  ) {
    const callable = httpsCallable<typeof request, Callables[TName]['response']>(functions, name, {
      timeout: CALL_TIMEOUT_MS,
    });
    return (await callable(request)).data;
  };
}

export function getCallableErrorReason(error: unknown): CallableErrorReason | undefined {
  if (!(error instanceof FunctionsError)) return undefined;
  return (error.details as { reason?: CallableErrorReason } | undefined)?.reason;
}
