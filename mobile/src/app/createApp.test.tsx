import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { BackHandler } from 'react-native';

import { createTestServices } from '../testing/createTestServices';
import { buildStockDocument } from '../testing/documents';
import { advanceTime, renderApp } from '../testing/renderApp';
import { Sheet } from '../ui/Sheet';
import { showToast } from '../ui/toast';
import { createApp } from './createApp';

jest.mock('expo-linking');
jest.mock('expo-splash-screen');

const TRANSITION_MS = 600;
const STOCK_LINK = 'yukgak://stock/000001';

beforeEach(() => {
  jest.mocked(addEventListener).mockReturnValue({ remove: jest.fn() } as never);
});

async function openLink(url: string): Promise<void> {
  act(() => jest.mocked(addEventListener).mock.lastCall?.[1]({ url }));
  await advanceTime(TRANSITION_MS);
}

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
    expect(screen.getByLabelText('Home')).toBeSelected();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('from a stock link opens that stock', async () => {
    jest.mocked(getLinkingURL).mockReturnValueOnce(STOCK_LINK);
    await launchApp();
    expect(screen.getByText('Revenue rose 20% on the year.')).toBeOnTheScreen();
  });
});

test('a link that arrives after the launch is not kept for the next one', async () => {
  await launchApp();
  jest.mocked(clearInitialURL).mockClear();
  await openLink('yukgak://home');
  expect(clearInitialURL).toHaveBeenCalled();
});

test('the chosen appearance also applies to what the system draws', async () => {
  const { setNativeColorScheme } = await renderApp({ preferences: { appearance: 'dark' } });
  expect(setNativeColorScheme).toHaveBeenLastCalledWith('dark');
});

describe('a sheet', () => {
  function DismissibleSheet() {
    const [isOpen, setIsOpen] = useState(true);
    return <Sheet isOpen={isOpen} title="Summary" onClose={() => setIsOpen(false)} />;
  }

  test('hides the screen under it from screen readers', async () => {
    await launchApp(<DismissibleSheet />);
    expect(screen.queryByLabelText('Home')).toBeNull();
  });

  test('hides the sheet under it from screen readers', async () => {
    await launchApp(
      <>
        <DismissibleSheet />
        <Sheet isOpen title="Terms" onClose={jest.fn()} />
      </>,
    );
    expect(screen.getAllByRole('header').map(({ children }) => children)).toEqual([['Terms']]);
  });

  test('closes when a link opens a screen', async () => {
    await launchApp(<DismissibleSheet />);
    await openLink('yukgak://inbox');
    expect(screen.queryByText('Summary')).toBeNull();
  });

  test("closes on Android's Back", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchApp(<DismissibleSheet />);
    // React Native calls the listener that was added last.
    act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));
    await advanceTime(TRANSITION_MS);
    expect(screen.queryByText('Summary')).toBeNull();
    expect(screen.getByLabelText('Home')).toBeOnTheScreen();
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
