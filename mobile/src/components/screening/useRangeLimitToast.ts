import { TIER_LIMITS } from '@yukgak/domain/limits';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../app/routes';
import { useEntitlement } from '../../store/sessionHooks';
import { showToast } from '../../ui/toast';

/** Returns a function that explains the tier's minimum range width, and offers PRO to a free user. */
export function useRangeLimitToast(): () => void {
  const { t } = useTranslation(['discover', 'common']);
  const navigation = useAppNavigation();
  const { isPro } = useEntitlement();
  const widths = {
    freeWidth: TIER_LIMITS.free.minimumRangeWidth,
    proWidth: TIER_LIMITS.pro.minimumRangeWidth,
  };
  const offer = { label: t('common:seePro'), onPress: () => navigation.navigate('Paywall') };
  return () =>
    isPro
      ? showToast(t('range.proLimit', widths))
      : showToast(t('range.freeLimit', widths), { action: offer });
}
