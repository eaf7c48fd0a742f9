import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { BackHandler } from 'react-native';

import { createTestServices } from '../testing/createTestServices';
import { buildStockDocument } from '../testing/documents';
import { advanceTime } from '../testing/renderApp';
import { Sheet } from '../ui/Sheet';
import { showToast } from '../ui/toast';
import { createApp } from './createApp';

jest.mock('expo-linking');
jest.mock('expo-splash-screen');

const TRANSITION_MS = 600;

async function launchApp(overlay?: ReactNode): Promise<void> {
  const App = createApp(
    createTestServices({ documents: { 'stocks/000001': buildStockDocument() } }),
  );
  render(<App>{overlay}</App>);
  await advanceTime(TRANSITION_MS);
}

describe('a launch', () => {
  test('hides the splash screen once Home is ready', async () => {
    await launchApp();
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('from a stock link opens that stock', async () => {
    jest.mocked(getLinkingURL).mockReturnValueOnce('yukgak://stock/000001');
    await launchApp();
    expect(screen.getByText('Revenue rose 20% on the year.')).toBeOnTheScreen();
  });
});

describe('a sheet', () => {
  function DismissibleSheet() {
    const [isOpen, setIsOpen] = useState(true);
    return <Sheet isOpen={isOpen} title="Summary" onClose={() => setIsOpen(false)} />;
  }

  test('hides the screen under it from screen readers', async () => {
    await launchApp(<DismissibleSheet />);
    expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
  });

  test("closes on Android's Back", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchApp(<DismissibleSheet />);
    // React Native calls the listener that was added last.
    act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));
    await advanceTime(TRANSITION_MS);
    expect(screen.queryByText('Summary')).toBeNull();
    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});

describe('a toast', () => {
  test('reports that it was hidden when another replaces it', async () => {
    const onHide = jest.fn();
    await launchApp();
    act(() => showToast('First', { onHide }));
    act(() => showToast('Second'));
    expect(onHide).toHaveBeenCalledTimes(1);
  });

  test('runs its action before it reports that it was hidden', async () => {
    const calls: string[] = [];
    await launchApp();
    act(() =>
      showToast('Removed', {
        action: { label: 'Undo', onPress: () => calls.push('action') },
        onHide: () => calls.push('hide'),
      }),
    );
    fireEvent.press(screen.getByLabelText('Undo'));
    expect(calls).toEqual(['action', 'hide']);
  });
});
