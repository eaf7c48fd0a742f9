import type { PushMessage } from '@yukgak/domain/documents/users';

/** Returns epoch milliseconds. */
export type Clock = () => number;

export interface PushSender {
  /** Resolves to `invalidToken` when the token will never work again; rejects on any other failure. */
  sendMessage(token: string, message: PushMessage): Promise<'sent' | 'invalidToken'>;
}

export interface VerifiedSubscription {
  /** The store's identifier of the subscription, which stays the same across renewals. */
  subscriptionId: string;
  /** Epoch milliseconds. */
  expiresAt: number;
}

export interface ReceiptVerifier {
  /** Resolves to null when the store does not recognize `receipt`. */
  verifyReceipt(receipt: string): Promise<VerifiedSubscription | null>;
}
