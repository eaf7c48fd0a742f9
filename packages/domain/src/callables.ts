/** The requests and responses of the callable functions, by function name. */
export interface Callables {
  verifyPurchase: {
    request: { receipt: string };
    /** Epoch milliseconds; in the past for a lapsed subscription. */
    response: { expiresAt: number };
  };
  deleteAccount: { request: null; response: null };
}

/** Sent as `details.reason` of a callable's error, for the refusals that the app explains. */
export type CallableErrorReason =
  | 'invalidReceipt'
  | 'receiptInUse'
  | 'purchasesUnavailable'
  | 'recentSignInRequired'
  | 'accountDeleted';

/** `deleteAccount` requires a sign-in within this many seconds. */
export const RECENT_SIGN_IN_SECONDS = 300;
