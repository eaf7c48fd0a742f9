import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';

import type { TextColor } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { getFontFamily, getFontMetrics } from '../theme/typography';
import type { FontSize, FontWeight } from '../theme/typography';
import { applyMonoFallback } from './applyMonoFallback';

export interface TextProps extends NativeTextProps {
  size?: FontSize;
  color?: TextColor;
  weight?: FontWeight;
  /** Sets figures in JetBrains Mono. */
  mono?: boolean;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  size = 14,
  color = 'text',
  weight = 'regular',
  mono = false,
  align,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const { colors, textScale } = useTheme();
  const tokenStyle = {
    ...getFontMetrics(size, textScale),
    color: colors[color],
    fontFamily: getFontFamily(weight, mono),
    textAlign: align,
  };
  return (
    <NativeText lineBreakStrategyIOS="hangul-word" {...textProps} style={[tokenStyle, style]}>
      {mono ? applyMonoFallback(children, weight) : children}
    </NativeText>
  );
}
