import { useWindowDimensions } from 'react-native';

import { useTheme } from '../../theme/theme';

/** The narrowest screen, at text size M, on which "Semiconductors" fits a third of the width. */
const THREE_COLUMN_WIDTH = 370;

export function useTileColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const { textScale } = useTheme();
  return width / (textScale * fontScale) >= THREE_COLUMN_WIDTH ? 3 : 2;
}
