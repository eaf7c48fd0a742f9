import { useWindowDimensions } from 'react-native';

import { useTheme } from '../theme/theme';

/** In points at text size M. */
const REGULAR_WIDTH = 370;

/** True on a small phone, and on any phone whose text is large enough to make it feel like one. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const { textScale } = useTheme();
  return width / (textScale * fontScale) < REGULAR_WIDTH;
}
