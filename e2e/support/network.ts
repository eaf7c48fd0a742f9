import type { Page, Request } from '@playwright/test';
import type { DevPorts } from '@yukgak/dev/ports';

/** How the page's requests to Firebase are answered: normally, with a connection error, or never. */
type NetworkState = 'available' | 'failing' | 'stalled';

export interface Network {
  /** Every request to Firestore so far. */
  firestoreRequests: Request[];
  authRequests: Request[];
  setState(state: NetworkState): Promise<void>;
}

function getPort(url: string | URL): number {
  return Number(new URL(url).port);
}

export function observeNetwork(page: Page, ports: DevPorts): Network {
  const firestoreRequests: Request[] = [];
  const authRequests: Request[] = [];
  page.on('request', (request) => {
    if (getPort(request.url()) === ports.firestore) firestoreRequests.push(request);
    if (getPort(request.url()) === ports.auth) authRequests.push(request);
  });

  const isFirebaseUrl = (url: URL): boolean =>
    [ports.firestore, ports.auth, ports.functions].includes(getPort(url));
  return {
    firestoreRequests,
    authRequests,
    async setState(state) {
      await page.unroute(isFirebaseUrl);
      if (state === 'available') return;
      await page.route(isFirebaseUrl, (route) => (state === 'failing' ? route.abort() : undefined));
    },
  };
}
