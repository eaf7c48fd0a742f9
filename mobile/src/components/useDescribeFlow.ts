import { INVESTOR_TYPES } from '@yukgak/domain/documents/market';
import type { InvestorType } from '@yukgak/domain/documents/market';
import type { FlowAmounts } from '@yukgak/domain/investorFlows';
import { useTranslation } from 'react-i18next';

import { useFormat } from './useFormat';

/** Returns a function that words net buying as sentences: "Foreigners bought a net ₩2.96T. …". */
export function useDescribeFlow(): (
  amounts: FlowAmounts,
  investorTypes?: readonly InvestorType[],
) => string {
  const { t } = useTranslation(['market', 'stock']);
  const { formatAmount } = useFormat();
  return (amounts, investorTypes = INVESTOR_TYPES) =>
    investorTypes
      .flatMap((type) => {
        const amount = amounts[type];
        if (!amount) return [];
        return t(amount > 0 ? 'flow.bought' : 'flow.sold', {
          investor: t(`stock:investorTypes.${type}`),
          amount: formatAmount(Math.abs(amount), 'KRW'),
        });
      })
      .join(' ');
}
