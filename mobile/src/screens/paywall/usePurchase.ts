import { getTier } from '@yukgak/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../app/routes';
import { useRequireUser } from '../../components/account/requireUser';
import { BillingError } from '../../services/billing/billingService';
import type { BillingErrorCode } from '../../services/billing/billingService';
import { useServices } from '../../services/services';
import { loadTier } from '../../store/billing';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../../ui/toast';

type PurchaseAction = 'subscribe' | 'restore';
type PurchaseResult = 'purchased' | 'restored' | 'nothingToRestore' | BillingErrorCode;

export interface Purchase {
  pendingAction: PurchaseAction | null;
  subscribeToPlan: (planId: string) => void;
  restorePurchase: () => void;
}

const RESULT_DURATION_MS = 6000;

/** Both actions sign a guest in first, report their result, and close the Paywall once PRO is active. */
export function usePurchase(): Purchase {
  const { t } = useTranslation('paywall');
  const { billing, clock } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const requireUser = useRequireUser();
  const [pendingAction, setPendingAction] = useState<PurchaseAction | null>(null);

  function runAction(
    action: PurchaseAction,
    sendRequest: (uid: string) => Promise<PurchaseResult>,
  ): void {
    requireUser('subscribe', async (uid) => {
      setPendingAction(action);
      const result = await sendRequest(uid).catch((error: unknown) =>
        error instanceof BillingError ? error.code : 'failed',
      );
      setPendingAction(null);
      showToast(t(`results.${result}`), { durationMs: RESULT_DURATION_MS });
      const isActive = result === 'purchased' || result === 'restored';
      if (isActive && navigation.isFocused() && navigation.canGoBack()) navigation.goBack();
    });
  }

  return {
    pendingAction,
    subscribeToPlan: (planId) =>
      runAction('subscribe', async (uid) => {
        // A guest may turn out to be a subscriber, who must not pay twice.
        if ((await dispatch(loadTier(uid))) === 'pro') return 'restored';
        await billing.purchase(planId);
        return 'purchased';
      }),
    restorePurchase: () =>
      runAction('restore', async () =>
        getTier(await billing.restore(), clock.getTime()) === 'pro'
          ? 'restored'
          : 'nothingToRestore',
      ),
  };
}
