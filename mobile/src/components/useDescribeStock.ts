import { useTranslation } from 'react-i18next';

import type { StockPreview } from '../app/routes';
import { useDescribeChange } from './useDescribeChange';
import { useFormat } from './useFormat';

/** Returns a function that words a stock for a screen reader: "SK hynix, score 89, down 3, …". */
export function useDescribeStock(): (
  stock: StockPreview,
  ...details: (string | undefined)[]
) => string {
  const { t } = useTranslation('stock');
  const describeChange = useDescribeChange();
  const { getName } = useFormat();
  return (stock, ...details) => {
    const { total, delta } = stock;
    const score = typeof total === 'number' ? t('scoreValue', { total }) : t('noScore');
    const change = delta ? describeChange(delta) : undefined;
    return [getName(stock), score, change, ...details].filter(Boolean).join(', ');
  };
}
