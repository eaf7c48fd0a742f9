import { once } from 'node:events';
import { serve, type ServerType } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import type { ControlHandlers } from './createControlActions';

/** Serves the dev panel's actions, which need the Admin SDK or the market source. */
export async function startControlServer(
  handlers: ControlHandlers,
  hostname: string,
  port: number,
): Promise<ServerType> {
  const app = new Hono().use(cors());
  for (const [name, handleRequest] of Object.entries(handlers)) {
    app.post(`/${name}`, async (context) =>
      context.json(await handleRequest(await context.req.json<never>())),
    );
  }
  app.onError((error, context) => context.json({ error: error.message }, 500));
  const server = serve({ fetch: app.fetch, hostname, port });
  await once(server, 'listening');
  return server;
}
