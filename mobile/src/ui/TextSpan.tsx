import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { useTheme } from '../theme/theme';
import { getFontFamily } from '../theme/typography';
import { applyMonoFallback } from './applyMonoFallback';
import type { TextProps } from './Text';

type TextSpanProps = Pick<TextProps, 'children' | 'color' | 'weight' | 'mono'>;

/** A run inside `Text` that inherits its size, and its colour unless `color` is set. */
export function TextSpan({
  color,
  weight = 'regular',
  mono = false,
  children,
}: TextSpanProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[{ fontFamily: getFontFamily(weight, mono) }, color && { color: colors[color] }]}
    >
      {mono ? applyMonoFallback(children, weight) : children}
    </NativeText>
  );
}
