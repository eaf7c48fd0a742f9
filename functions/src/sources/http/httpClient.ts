import { setMaxListeners } from 'node:events';
import ky from 'ky';
import PQueue from 'p-queue';
import { isFatalSourceError, SourceError, type SourceErrorReason } from '../sourceError';
import type { SourceHost, SourceSettings } from '../sourceSettings';
import { downloadResponse } from './downloadResponse';
import { collectDroppedRows } from './droppedRows';
import { formatIssues } from './parseJson';

/** Naver and OpenDART refuse a request without a browser-style value. */
const USER_AGENT = 'Mozilla/5.0 (compatible; Yukgak/1.0)';
const RETRYABLE_REASONS: SourceErrorReason[] = ['unavailable', 'invalidResponse'];

export interface SourceRequest<TResult> {
  /** Names the request in errors, in place of the URL, which can hold a key. */
  endpoint: string;
  path: string;
  searchParams?: Record<string, string | number>;
  headers?: Record<string, string>;
  /** Runs on every attempt that returns HTTP 200, so an error inside the body is retried too. */
  parseBody: (body: Uint8Array) => TResult;
  /** For a source that says "no data" with an error status. */
  noData?: { status: number; bodyIncludes: string; result: TResult };
}

export interface HttpClient {
  fetchResult<TResult>(request: SourceRequest<TResult>): Promise<TResult>;
}

function getStatusReason(status: number): SourceErrorReason {
  if (status === 401 || status === 403) return 'accessDenied';
  if (status === 429) return 'quotaExceeded';
  if (status === 408 || status >= 500) return 'unavailable';
  if (status >= 400) return 'rejectedRequest';
  return status >= 300 ? 'redirected' : 'invalidResponse';
}

async function parseResponse<TResult>(
  response: Response,
  { parseBody, noData }: SourceRequest<TResult>,
): Promise<TResult> {
  if (response.status === 200) return parseBody(new Uint8Array(await response.arrayBuffer()));
  if (response.status === noData?.status && (await response.text()).includes(noData.bodyIncludes)) {
    return noData.result;
  }
  throw new SourceError(getStatusReason(response.status), `HTTP ${response.status}`);
}

function createSharedController(): AbortController {
  const controller = new AbortController();
  // Every pending request listens to the one signal.
  setMaxListeners(0, controller.signal);
  return controller;
}

/** All requests to `host` share one queue, and every attempt counts against its rate limit. */
export function createHttpClient(
  host: SourceHost,
  { connection, credentials, onDroppedRows }: SourceSettings,
): HttpClient {
  const hostSettings = connection.hosts[host];
  const queue = new PQueue({
    concurrency: hostSettings.concurrency,
    interval: 1000 / hostSettings.requestsPerSecond,
    intervalCap: 1,
  });
  const keys = [credentials.krxKey, credentials.openDartKey, credentials.ecosKey].filter(Boolean);
  let pendingController = createSharedController();

  /** A source can echo the key in its own error message. */
  function redactKeys(text: string): string {
    return keys.reduce((redactedText, key) => redactedText.replaceAll(key, '[key]'), text);
  }

  function createSafeError(error: unknown, endpoint: string): SourceError {
    const { reason, detail } =
      error instanceof SourceError ? error : new SourceError('invalidResponse', String(error));
    return new SourceError(reason, redactKeys(detail), `${host} ${endpoint}`);
  }

  async function parseAndReportRows<TResult>(
    response: Response,
    request: SourceRequest<TResult>,
  ): Promise<TResult> {
    const { result, rowErrors } = await collectDroppedRows(() => parseResponse(response, request));
    if (rowErrors[0]) {
      onDroppedRows?.({
        endpoint: `${host} ${request.endpoint}`,
        rowCount: rowErrors.length,
        cause: redactKeys(formatIssues(rowErrors[0])),
      });
    }
    return result;
  }

  async function fetchResult<TResult>(request: SourceRequest<TResult>): Promise<TResult> {
    const controller = pendingController;
    let result: TResult | undefined;
    try {
      await ky.get(hostSettings.baseUrl + request.path, {
        searchParams: request.searchParams,
        headers: { 'User-Agent': USER_AGENT, ...request.headers },
        redirect: 'manual',
        throwHttpErrors: false,
        timeout: false,
        retry: {
          limit: connection.retryLimit,
          delay: (retryCount) => connection.retryDelayMs * 2 ** (retryCount - 1),
          shouldRetry: ({ error }) =>
            !(error instanceof SourceError) || RETRYABLE_REASONS.includes(error.reason),
        },
        fetch: (input) =>
          queue.add(() => downloadResponse(connection.fetch, input as Request, hostSettings), {
            signal: controller.signal,
          }),
        hooks: {
          afterResponse: [
            async (_request, _options, response) => {
              result = await parseAndReportRows(response, request);
            },
          ],
        },
      });
      // ky resolves only after the hook has succeeded.
      return result as TResult;
    } catch (error) {
      const safeError = createSafeError(error, request.endpoint);
      if (isFatalSourceError(safeError) && controller === pendingController) {
        // The requests that are still queued would only extend a block.
        pendingController = createSharedController();
        controller.abort(new SourceError(safeError.reason, `cancelled after ${safeError.message}`));
      }
      throw safeError;
    }
  }

  return { fetchResult };
}
