import type { ReceiptVerifier, VerifiedSubscription } from '@yukgak/functions/dependencies';

export function createFakeReceipt({ subscriptionId, expiresAt }: VerifiedSubscription): string {
  return `fake-receipt:${expiresAt}:${subscriptionId}`;
}

export const fakeReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt(receipt: string): Promise<VerifiedSubscription | null> {
    const [, expiresAt, subscriptionId] = /^fake-receipt:(\d+):(.+)$/.exec(receipt) ?? [];
    return subscriptionId ? { subscriptionId, expiresAt: Number(expiresAt) } : null;
  },
};
