import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { callControlAction } from '../control/protocol';
import type { ControlActionName, ControlActions } from '../control/protocol';
import { DEFAULT_BASE_PORT, getDevPorts, LOOPBACK_HOST } from '../ports';

const bundlerAddress = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
const [hostName = LOOPBACK_HOST, basePort = DEFAULT_BASE_PORT] = bundlerAddress?.split(':') ?? [];

/** The machine that served the bundle also runs the emulators and the control server. */
export const SERVER_HOST = hostName === 'localhost' ? LOOPBACK_HOST : hostName;
export const SERVER_PORTS = getDevPorts(Number(basePort));

export function callControlServer<TName extends ControlActionName>(
  name: TName,
  request: ControlActions[TName]['request'],
): Promise<ControlActions[TName]['response']> {
  return callControlAction(`http://${SERVER_HOST}:${SERVER_PORTS.control}`, name, request);
}
