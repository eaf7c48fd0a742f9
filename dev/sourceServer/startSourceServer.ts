import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener, type HttpBindings } from '@hono/node-server';
import { PRODUCTION_CONNECTION } from '@yukgak/functions/sources/productionConnection';
import {
  SOURCE_HOSTS,
  type SourceHost,
  type SourceSettings,
} from '@yukgak/functions/sources/sourceSettings';
import { mapValues } from 'es-toolkit';
import { Hono } from 'hono';
import { createEcosRoutes } from './ecosRoutes';
import { respondWithFault, type Fault } from './faults';
import { createKrxRoutes } from './krxRoutes';
import { createNaverMobileRoutes, createNaverStockRoutes } from './naverRoutes';
import { createNaverWorldRoutes } from './naverWorldRoutes';
import { createOpenDartRoutes } from './openDartRoutes';
import { createSecRoutes } from './secRoutes';
import { SERVER_CREDENTIALS, type ServedMarket } from './servedMarket';
import { createWiseReportRoutes } from './wiseReportRoutes';

const LOOPBACK_ADDRESS = '127.0.0.1';
/** A host's timeout while it has a `timeout` fault, so that a test need not wait for the real one. */
const FAULT_TIMEOUT_MS = 300;

export interface SourceServer {
  /** For `createLiveProviders`: loopback addresses, without rate limits or retry delays. */
  settings: SourceSettings;
  /** Every attempt since the start, failed ones included. */
  getRequestCounts(): Record<SourceHost, number>;
  injectFault(fault: Fault): void;
  clearFaults(): void;
  close(): Promise<void>;
}

function createRoutes(market: ServedMarket): Record<SourceHost, Hono> {
  const worldRoutes = createNaverWorldRoutes(market);
  return {
    ...worldRoutes,
    ...createSecRoutes(market),
    krx: createKrxRoutes(market),
    openDart: createOpenDartRoutes(market),
    naverMobile: createNaverMobileRoutes(market).route('/', worldRoutes.naverMobile),
    naverStock: createNaverStockRoutes(market).route('/', worldRoutes.naverStock),
    wiseReport: createWiseReportRoutes(market),
    ecos: createEcosRoutes(market),
  };
}

/** Serves `market` on a free loopback port in the wire format of each live source, under `/{host}`. */
export async function startSourceServer(market: ServedMarket): Promise<SourceServer> {
  const routes = createRoutes(market);
  const requestCounts = mapValues(routes, () => 0);
  let faults: Required<Fault>[] = [];

  const app = new Hono<{ Bindings: HttpBindings }>();
  for (const host of SOURCE_HOSTS) {
    app.use(`/${host}/*`, async (context, next) => {
      requestCounts[host] += 1;
      const fault = faults.find(
        (entry) =>
          entry.host === host &&
          entry.requestCount > 0 &&
          context.req.url.includes(entry.urlIncludes),
      );
      if (fault === undefined) return next();
      fault.requestCount -= 1;
      const { maxBodyBytes } = PRODUCTION_CONNECTION.hosts[host];
      context.res = await respondWithFault(fault, maxBodyBytes, context, next);
    });
    app.route(`/${host}`, routes[host]);
  }

  // The adapters under test share this process and must see Node's own Request and Response.
  const server = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }));
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  const origin = `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`;

  const hosts = mapValues(PRODUCTION_CONNECTION.hosts, (hostSettings, host) => ({
    ...hostSettings,
    baseUrl: `${origin}/${host}`,
    requestsPerSecond: Infinity,
    get timeoutMs(): number {
      const hasTimeoutFault = faults.some(
        (fault) => fault.host === host && fault.kind === 'timeout' && fault.requestCount > 0,
      );
      return hasTimeoutFault ? FAULT_TIMEOUT_MS : hostSettings.timeoutMs;
    },
  }));

  return {
    settings: {
      credentials: SERVER_CREDENTIALS,
      connection: { ...PRODUCTION_CONNECTION, hosts, retryDelayMs: 0 },
    },
    getRequestCounts: () => ({ ...requestCounts }),
    injectFault(fault) {
      faults.push({ urlIncludes: '', requestCount: Infinity, ...fault });
    },
    clearFaults() {
      faults = [];
    },
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
