export const DEV_PROJECT_ID = 'demo-yukgak';
export const LOOPBACK_HOST = '127.0.0.1';
export const DEFAULT_BASE_PORT = 8081;

const PORT_NAMES = [
  'bundler',
  'control',
  'auth',
  'firestore',
  'functions',
  'firestoreWebSocket',
  'tasks',
  'eventarc',
  'hub',
  'logging',
  // Nothing listens here. Requests that a tool would send to an outside host are pointed at it.
  'unbound',
] as const;

export type DevPorts = Record<(typeof PORT_NAMES)[number], number>;

/** The ports follow the bundler's, so the dev app finds every server from the address that served it. */
export function getDevPorts(basePort: number): DevPorts {
  return Object.fromEntries(PORT_NAMES.map((name, index) => [name, basePort + index])) as DevPorts;
}
