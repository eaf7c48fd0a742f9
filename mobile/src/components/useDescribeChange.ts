import { formatNumber } from '@yukgak/domain/format';
import { useTranslation } from 'react-i18next';

/** Returns a function that words a change for a screen reader: "up 3", "down 0.5" or "unchanged". */
export function useDescribeChange(): (change: number, fractionDigits?: number) => string {
  const { t } = useTranslation('common');
  return (change, fractionDigits = 0) =>
    change === 0
      ? t('change.flat')
      : t(change > 0 ? 'change.up' : 'change.down', {
          value: formatNumber(Math.abs(change), { fractionDigits }),
        });
}
