import type { ReactElement } from 'react';

import { Text } from '../ui/Text';
import type { TextProps } from '../ui/Text';
import { ChangeText } from './ChangeText';
import { useFormat } from './useFormat';

interface FlowAmountTextProps extends Pick<TextProps, 'size' | 'align' | 'style'> {
  /** Net buying in KRW; null where the source has no figure. */
  amount: number | null;
}

export function FlowAmountText({ amount, ...textProps }: FlowAmountTextProps): ReactElement {
  const { formatAmount } = useFormat();
  if (amount === null) {
    return (
      <Text color="muted" mono {...textProps}>
        –
      </Text>
    );
  }
  return (
    <ChangeText
      value={amount}
      marker="sign"
      formatMagnitude={(magnitude) => formatAmount(magnitude, 'KRW')}
      {...textProps}
    />
  );
}
