export type SourceErrorReason =
  /** A timeout, a connection failure, HTTP 5xx or maintenance. */
  | 'unavailable'
  /** An empty, truncated or oversized body, a login page, or a field that breaks the contract. */
  | 'invalidResponse'
  | 'redirected'
  /** The source refused the parameters, so the same request will fail again. */
  | 'rejectedRequest'
  /** A bad or expired key, an unapproved path or a blocked address. */
  | 'accessDenied'
  | 'quotaExceeded';

/**
 * A request that failed, after its retries. "No data" is never an error: it is null or an empty
 * list. The message holds no URL and no key, and there is no `cause`, so it is safe to log.
 */
export class SourceError extends Error {
  override readonly name = 'SourceError';

  constructor(
    readonly reason: SourceErrorReason,
    readonly detail: string,
    /** For example `krx sto/stk_bydd_trd`. The HTTP client sets it on what a parser throws. */
    readonly endpoint: string | null = null,
  ) {
    super([endpoint, reason, detail].filter((part) => part !== null).join(': '));
  }
}

/** True when the run must send nothing more to that source: further requests can extend a block. */
export function isFatalSourceError(error: unknown): error is SourceError {
  return (
    error instanceof SourceError &&
    (error.reason === 'accessDenied' || error.reason === 'quotaExceeded')
  );
}
