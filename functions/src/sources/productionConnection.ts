import type { ConnectionSettings, HostSettings } from './sourceSettings';

const MEBIBYTE = 2 ** 20;

const NAVER_LIMITS: Omit<HostSettings, 'baseUrl'> = {
  requestsPerSecond: 3,
  concurrency: 3,
  timeoutMs: 10_000,
  maxBodyBytes: 4 * MEBIBYTE,
};

/** The live hosts. Nothing falls back to this table: only production entry points pass it in. */
export const PRODUCTION_CONNECTION: ConnectionSettings = {
  retryLimit: 2,
  retryDelayMs: 1_000,
  fetch: (request, options) => fetch(request, options),
  hosts: {
    krx: {
      baseUrl: 'https://data-dbg.krx.co.kr',
      requestsPerSecond: 3,
      concurrency: 3,
      timeoutMs: 30_000,
      maxBodyBytes: 8 * MEBIBYTE,
    },
    // About 1,000 requests in a minute block the address for a day.
    openDart: {
      baseUrl: 'https://opendart.fss.or.kr',
      requestsPerSecond: 5,
      concurrency: 4,
      timeoutMs: 60_000,
      maxBodyBytes: 16 * MEBIBYTE,
    },
    naverMobile: { baseUrl: 'https://m.stock.naver.com', ...NAVER_LIMITS },
    naverStock: { baseUrl: 'https://stock.naver.com', ...NAVER_LIMITS },
    naverWorld: { baseUrl: 'https://api.stock.naver.com', ...NAVER_LIMITS },
    naverPolling: { baseUrl: 'https://polling.finance.naver.com', ...NAVER_LIMITS },
    // Under load this host answers with an empty body or resets the connection.
    wiseReport: {
      baseUrl: 'https://navercomp.wisereport.co.kr',
      requestsPerSecond: 3,
      concurrency: 2,
      timeoutMs: 10_000,
      maxBodyBytes: MEBIBYTE,
    },
    ecos: {
      baseUrl: 'https://ecos.bok.or.kr',
      requestsPerSecond: 3,
      concurrency: 2,
      timeoutMs: 20_000,
      maxBodyBytes: 4 * MEBIBYTE,
    },
    // The SEC allows 10 requests per second across both of its hosts.
    secFiles: {
      baseUrl: 'https://www.sec.gov',
      requestsPerSecond: 1,
      concurrency: 1,
      timeoutMs: 30_000,
      maxBodyBytes: 8 * MEBIBYTE,
    },
    secData: {
      baseUrl: 'https://data.sec.gov',
      requestsPerSecond: 8,
      concurrency: 4,
      timeoutMs: 60_000,
      maxBodyBytes: 32 * MEBIBYTE,
    },
  },
};
