import { selectionAsync } from 'expo-haptics';

/** The tick for a slider step, a star or a changed selection. */
export function playSelectionHaptic(): void {
  void selectionAsync();
}
