import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'secondary',
  isFilled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      strokeWidth={1.75}
    />
  );
}
