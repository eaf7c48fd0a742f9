export const SOURCE_HOSTS = [
  'krx',
  'openDart',
  'naverMobile',
  'naverStock',
  'naverWorld',
  'naverPolling',
  'wiseReport',
  'ecos',
  'secFiles',
  'secData',
] as const;
export type SourceHost = (typeof SOURCE_HOSTS)[number];

export interface HostSettings {
  /** Without a trailing slash. */
  baseUrl: string;
  requestsPerSecond: number;
  concurrency: number;
  /** For one attempt, from sending the request to the last byte of the body. */
  timeoutMs: number;
  maxBodyBytes: number;
}

export interface ConnectionSettings {
  hosts: Record<SourceHost, HostSettings>;
  /** Attempts after the first. */
  retryLimit: number;
  /** The delay before the first retry; it doubles for each later one. */
  retryDelayMs: number;
  fetch: (request: Request, options: { signal: AbortSignal }) => Promise<Response>;
}

export interface SourceCredentials {
  krxKey: string;
  openDartKey: string;
  ecosKey: string;
  /** The operator's name and email address, which the SEC requires as the `User-Agent`. */
  secContact: string;
}

/** The invalid rows that were left out of one response. It holds no URL and no key. */
interface DroppedRows {
  endpoint: string;
  rowCount: number;
  /** Of the first row. */
  cause: string;
}

export type DroppedRowsListener = (droppedRows: DroppedRows) => void;

export interface SourceSettings {
  credentials: SourceCredentials;
  connection: ConnectionSettings;
  onDroppedRows?: DroppedRowsListener;
}
