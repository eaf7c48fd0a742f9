import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';

/** On a narrow screen, "Semiconductors" does not fit a third of the width. */
export function useTileColumnCount(): number {
  return useIsNarrowScreen() ? 2 : 3;
}
