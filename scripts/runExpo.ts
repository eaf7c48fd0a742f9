import { execa, type Options, type ResultPromise } from 'execa';

const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs the Expo CLI without its requests to Expo's servers. */
export function runExpo(expoArguments: string[], options: Options): ResultPromise {
  return execa('expo', expoArguments, {
    preferLocal: true,
    ...options,
    env: { ...OFFLINE_ENVIRONMENT, ...options.env },
  });
}
