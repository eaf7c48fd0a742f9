import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Longer than any sheet or toast takes to open or close. */
const TRANSITION_MS = 600;

/** Presses a button, then lets requests resolve and transitions finish. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(TRANSITION_MS);
}

type Element = ReturnType<typeof screen.getByTestId>;

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function getListIndex(element: Element | null): number {
  if (!element) return 0;
  return typeof element.props.index === 'number'
    ? element.props.index
    : getListIndex(element.parent);
}

/** The names in the mounted `StockRow`s, top to bottom. */
export function listStockNames(): string[] {
  return screen
    .queryAllByTestId('stock-row')
    .sort((first, second) => getListIndex(first) - getListIndex(second))
    .map((row) => String(row.props.accessibilityLabel).replace(/,.*/, ''));
}
