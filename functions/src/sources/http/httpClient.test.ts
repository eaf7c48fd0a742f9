import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { inspect } from 'node:util';
import { mapValues } from 'es-toolkit';
import { afterEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { PRODUCTION_CONNECTION } from '../productionConnection';
import { SourceError } from '../sourceError';
import type { ConnectionSettings, DroppedRowsListener, HostSettings } from '../sourceSettings';
import { createHttpClient, type HttpClient } from './httpClient';
import { decodeJson, parseJson } from './parseJson';
import { createRowsSchema } from './wireValues';

const KEY = 'secret-key-0123456789';
const REQUEST = {
  endpoint: 'list',
  path: '/list',
  searchParams: { key: KEY },
  parseBody: decodeJson,
};

let server: Server | undefined;

function createClient(
  fetch: ConnectionSettings['fetch'],
  overrides: Partial<HostSettings> = {},
  onDroppedRows?: DroppedRowsListener,
): HttpClient {
  const hosts = mapValues(PRODUCTION_CONNECTION.hosts, (hostSettings) => ({
    ...hostSettings,
    baseUrl: 'http://source.invalid',
    requestsPerSecond: Infinity,
    ...overrides,
  }));
  return createHttpClient('openDart', {
    credentials: { krxKey: '', openDartKey: KEY, ecosKey: '', secContact: '' },
    connection: { hosts, fetch, retryLimit: 2, retryDelayMs: 0 },
    onDroppedRows,
  });
}

async function createLoopbackClient(
  listener: RequestListener,
  overrides: Partial<HostSettings> = {},
) {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return createClient(PRODUCTION_CONNECTION.fetch, { baseUrl, ...overrides });
}

afterEach(() => {
  vi.useRealTimers();
  server?.close().closeAllConnections();
});

test('reports the dropped rows of each response separately, without the key', async () => {
  const fetch = vi
    .fn()
    .mockResolvedValueOnce(Response.json([{ a: 1 }, { [KEY]: 'text' }, null, { a: 2 }]))
    .mockResolvedValueOnce(Response.json([{ a: 3 }]));
  const onDroppedRows = vi.fn();
  const client = createClient(fetch, {}, onDroppedRows);
  const schema = createRowsSchema(z.record(z.string(), z.number({ error: 'expected a number' })));
  const request = { ...REQUEST, parseBody: (body: Uint8Array) => parseJson(schema, body) };
  await Promise.all([client.fetchResult(request), client.fetchResult(request)]);
  expect(onDroppedRows).toHaveBeenCalledExactlyOnceWith({
    endpoint: 'openDart list',
    rowCount: 2,
    cause: '[key]: expected a number',
  });
});

test('retries an invalid body inside HTTP 200', async () => {
  const fetch = vi
    .fn()
    .mockResolvedValueOnce(new Response(''))
    .mockResolvedValueOnce(Response.json([1]));
  expect(await createClient(fetch).fetchResult(REQUEST)).toEqual([1]);
});

test('does not retry a rejected request', async () => {
  const fetch = vi.fn(async () => new Response('', { status: 400 }));
  await expect(createClient(fetch).fetchResult(REQUEST)).rejects.toThrow(
    'openDart list: rejectedRequest: HTTP 400',
  );
  expect(fetch).toHaveBeenCalledOnce();
});

test('does not read the no-data status as no data when the body is another one', async () => {
  const client = createClient(async () => new Response('<html>Not found</html>', { status: 404 }));
  const noData = { status: 404, bodyIncludes: 'NoSuchKey', result: null };
  await expect(client.fetchResult({ ...REQUEST, noData })).rejects.toThrow('HTTP 404');
});

test('does not follow a redirect', async () => {
  const paths: unknown[] = [];
  const client = await createLoopbackClient((request, response) => {
    paths.push(request.url?.split('?')[0]);
    response.writeHead(302, { Location: '/login' }).end();
  });
  await expect(client.fetchResult(REQUEST)).rejects.toMatchObject({ reason: 'redirected' });
  expect(paths).toEqual(['/list']);
});

test('times out when the body stalls after the headers', async () => {
  const client = await createLoopbackClient((_request, response) => response.write('[1,'), {
    timeoutMs: 50,
  });
  await expect(client.fetchResult(REQUEST)).rejects.toThrow('timeout after 50 ms');
});

test('stops reading an endless body at the size limit', async () => {
  const fetch = async () =>
    new Response(
      new ReadableStream({ pull: (controller) => controller.enqueue(new Uint8Array(400)) }),
    );
  await expect(createClient(fetch, { maxBodyBytes: 1000 }).fetchResult(REQUEST)).rejects.toThrow(
    'the body exceeds 1000 bytes',
  );
});

test.each<[string, ConnectionSettings['fetch'], (body: Uint8Array) => unknown]>([
  [
    'a network error',
    (request) => Promise.reject(new TypeError(`failed: ${request.url}`)),
    decodeJson,
  ],
  ['an HTTP error', async (request) => new Response(request.url, { status: 500 }), decodeJson],
  ['a body that is not JSON', async () => new Response(KEY), decodeJson],
  [
    "the source's own message",
    async () => Response.json(`unknown key ${KEY}`),
    (body) => {
      throw new SourceError('accessDenied', String(decodeJson(body)));
    },
  ],
])('keeps the key out of the error when %s quotes it', async (_name, fetch, parseBody) => {
  const error = await createClient(fetch)
    .fetchResult({ ...REQUEST, parseBody })
    .catch((reason: unknown) => reason);
  expect(error).toBeInstanceOf(SourceError);
  expect(inspect(error, { depth: null })).not.toContain(KEY.slice(0, 8));
});

test('spaces attempts, retries included, at the rate limit', async () => {
  vi.useFakeTimers({
    toFake: ['setTimeout', 'setInterval', 'clearTimeout', 'clearInterval', 'Date'],
  });
  const times: number[] = [];
  const client = createClient(
    async () => Response.json([], { status: times.push(Date.now()) === 1 ? 500 : 200 }),
    { requestsPerSecond: 2 },
  );
  const results = Promise.all([1, 2, 3].map(() => client.fetchResult(REQUEST)));
  await vi.runAllTimersAsync();
  await results;
  expect(times.map((time) => time - Number(times[0]))).toEqual([0, 500, 1000, 1500]);
});

test('cancels the queued requests after a refusal', async () => {
  const fetch = vi.fn(async () => new Response('', { status: 429 }));
  const client = createClient(fetch, { requestsPerSecond: 0.05 });
  const results = await Promise.allSettled(
    Array.from({ length: 50 }, () => client.fetchResult(REQUEST)),
  );
  expect(results).toMatchObject(Array(50).fill({ reason: { reason: 'quotaExceeded' } }));
  expect(fetch).toHaveBeenCalledOnce();
});

test('sends a later request after a refusal', async () => {
  const fetch = vi
    .fn()
    .mockResolvedValueOnce(new Response('', { status: 403 }))
    .mockResolvedValueOnce(Response.json([1]));
  const client = createClient(fetch);
  await Promise.allSettled([client.fetchResult(REQUEST)]);
  expect(await client.fetchResult(REQUEST)).toEqual([1]);
});
