import type { PushMessage } from '@yukgak/domain/documents/users';

export interface DevSession {
  dataKind: 'sample' | 'csv';
  /** Milliseconds to add to the real time to get the app's time. */
  clockOffset: number;
}

/** The control server's actions. Each is `POST /<name>` with a JSON body; a failure is `{ error }`. */
export interface ControlActions {
  getSession: { request: null; response: DevSession };
  grantPro: { request: { uid: string }; response: null };
  expirePro: { request: { uid: string }; response: null };
  ageWatchlist: { request: { uid: string; dayCount: number }; response: null };
  /** Publishes the next trading day, sends its alerts and digests, and advances the clock. */
  publishNextDay: { request: null; response: DevSession };
  /** Returns the messages sent to `token` since the previous call. */
  takePushMessages: { request: { token: string }; response: PushMessage[] };
}

export type ControlActionName = keyof ControlActions;

export async function callControlAction<TName extends ControlActionName>(
  controlUrl: string,
  name: TName,
  request: ControlActions[TName]['request'],
): Promise<ControlActions[TName]['response']> {
  const response = await fetch(`${controlUrl}/${name}`, {
    method: 'POST',
    body: JSON.stringify(request),
  });
  const body = await response.json();
  if (!response.ok) throw new Error(`Control action ${name} failed: ${body.error}`);
  return body;
}
