import { formatNumber } from '@yukgak/domain/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../ui/Text';
import type { TextProps } from '../ui/Text';

interface ChangeTextProps extends Omit<TextProps, 'children' | 'color'> {
  /** Null or undefined renders nothing. */
  value: number | null | undefined;
  fractionDigits?: number;
  suffix?: string;
  /** Formats the absolute value in place of `fractionDigits` and `suffix`. */
  formatMagnitude?: (magnitude: number) => string;
  marker?: 'arrow' | 'sign';
}

const MARKERS = { arrow: { up: '▲', down: '▼', flat: '' }, sign: { up: '+', down: '-', flat: '' } };

/** A change in the user's up and down colours, with a marker so that colour is never the only cue. */
export function ChangeText({
  value,
  fractionDigits = 0,
  suffix = '',
  formatMagnitude = (magnitude) => formatNumber(magnitude, { fractionDigits }) + suffix,
  marker = 'arrow',
  ...textProps
}: ChangeTextProps): ReactElement | null {
  const { t } = useTranslation('common');
  if (value === null || value === undefined) return null;

  const magnitude = formatMagnitude(Math.abs(value));
  const isZeroAfterRounding = !/[1-9]/.test(magnitude);
  const signedDirection = value > 0 ? 'up' : 'down';
  const direction = isZeroAfterRounding ? 'flat' : signedDirection;
  return (
    <Text
      size={12}
      mono
      color={direction === 'flat' ? 'muted' : direction}
      accessibilityLabel={t(`change.${direction}`, { value: magnitude })}
      {...textProps}
    >
      {MARKERS[marker][direction] + magnitude}
    </Text>
  );
}
