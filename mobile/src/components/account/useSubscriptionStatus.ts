import { getKoreanDate } from '@yukgak/domain/dates';
import { useTranslation } from 'react-i18next';

import { useEntitlement } from '../../store/sessionHooks';
import { useFormat } from '../useFormat';

/** "PRO until …", "PRO ended on …" or "Free plan". */
export function useSubscriptionStatus(): string {
  const { t } = useTranslation('paywall');
  const { formatDate } = useFormat();
  const { isPro, expiresAt } = useEntitlement();
  if (expiresAt === null) return t('subscription.freePlan');
  return t(isPro ? 'subscription.activeUntil' : 'subscription.endedOn', {
    date: formatDate(getKoreanDate(expiresAt), 'long'),
  });
}
