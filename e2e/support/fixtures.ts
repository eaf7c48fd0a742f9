import { test as base, expect } from '@playwright/test';
import { getDevPorts, type DevPorts } from '@yukgak/dev/ports';
import type { Language } from '@yukgak/domain/markets';
import { enResources, koResources } from './appText';
import { connectBackend, type Backend } from './backend';
import { observeNetwork, type Network } from './network';

const LOOPBACK_URL = /^(data:|blob:|\w+:\/\/(localhost|127\.0\.0\.1)[:/])/;

interface TestFixtures {
  network: Network;
  language: Language;
  /** The app's text in the project's language. */
  text: typeof enResources | typeof koResources;
  /** Any console error that no pattern here matches fails the test. */
  expectedConsoleErrors: RegExp[];
  checkPageHealth: undefined;
}

interface WorkerFixtures {
  ports: DevPorts;
  backend: Backend;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  ports: [
    async ({ browserName: _browserName }, provide) =>
      provide(getDevPorts(Number(process.env.YUKGAK_PORT))),
    { scope: 'worker' },
  ],
  backend: [
    async ({ ports }, provide) => {
      const backend = connectBackend(ports);
      await provide(backend);
      await backend.close();
    },
    { scope: 'worker' },
  ],
  baseURL: async ({ ports }, provide) => provide(`http://localhost:${ports.bundler}`),
  page: async ({ page }, provide) => {
    // Against a dev server, a file saved during the test would otherwise reload the page.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await provide(page);
  },
  network: async ({ page, ports }, provide) => provide(observeNetwork(page, ports)),
  language: async ({ locale }, provide) => provide(locale?.startsWith('ko') ? 'ko' : 'en'),
  text: async ({ language }, provide) => provide(language === 'ko' ? koResources : enResources),
  expectedConsoleErrors: async ({ page: _page }, provide) => provide([]),
  checkPageHealth: [
    async ({ page, expectedConsoleErrors }, provide) => {
      const errors: string[] = [];
      const outsideUrls: string[] = [];
      page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      page.on('pageerror', (error) => errors.push(error.message));
      page
        .context()
        .on(
          'request',
          (request) => !LOOPBACK_URL.test(request.url()) && outsideUrls.push(request.url()),
        );
      await provide(undefined);
      expect(outsideUrls, 'requests to a non-loopback host').toEqual([]);
      const unexpectedErrors = errors.filter(
        (error) => !expectedConsoleErrors.some((pattern) => pattern.test(error)),
      );
      expect(unexpectedErrors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],
});

/** What Chromium and the Firestore SDK log for a request that a test made fail. */
export const FAILED_REQUEST_ERROR = /Failed to load resource|RPC_ERROR/;

export { expect };
