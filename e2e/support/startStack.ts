import path from 'node:path';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { findFreePorts } from '@yukgak/dev/emulators/prerequisites';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '@yukgak/dev/paths';
import { LOOPBACK_HOST } from '@yukgak/dev/ports';
import { createSampleMarket } from '@yukgak/dev/seed/devMarket';
import { startBackend } from '@yukgak/dev/startBackend';
import { Hono } from 'hono';
import { runExpo } from '../../scripts/runExpo';

/** Enough for a full pool of 500 and for stocks outside it. */
const KOREAN_STOCK_COUNT = 720;
const PREVIEW_DIRECTORY = path.join(BUILD_DIRECTORY, 'preview');

/**
 * Playwright's global setup: serves a release build of the browser preview, on emulators with a
 * sample market. With YUKGAK_PORT set, the tests use the `npm run dev` on that port instead.
 */
export default async function startStack(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.YUKGAK_PORT) return undefined;

  await runExpo(['export', '--platform=web', `--output-dir=${PREVIEW_DIRECTORY}`], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
  });
  const ports = await findFreePorts();
  const backend = await startBackend({
    market: createSampleMarket(KOREAN_STOCK_COUNT),
    ports,
    host: LOOPBACK_HOST,
    cacheDirectory: null,
    log: () => undefined,
  });
  const preview = new Hono()
    .use(serveStatic({ root: PREVIEW_DIRECTORY }))
    .use(serveStatic({ root: PREVIEW_DIRECTORY, path: 'index.html' }));
  const previewServer = serve({
    fetch: preview.fetch,
    hostname: LOOPBACK_HOST,
    port: ports.bundler,
  });
  process.env.YUKGAK_PORT = String(ports.bundler);

  return async () => {
    previewServer.close();
    await backend.stop();
  };
}
