import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { buildScreenerRow } from '@yukgak/domain/testing/buildScreenerRow';
import { selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { NO_ENTITLEMENT } from '../../services/billing/billingService';
import { buildScreener, TEST_TIME } from '../../testing/documents';
import { TEST_USER } from '../../testing/fakeAuth';
import { PRO_ENTITLEMENT } from '../../testing/fakeBilling';
import { pressButton, listStockNames } from '../../testing/interactions';
import { advanceTime, renderScreen } from '../../testing/renderApp';
import type { RenderedApp, RenderOptions } from '../../testing/renderApp';

jest.mock('expo-haptics');

const LIMIT_MESSAGE = 'Ranges under 20 points need PRO.';
const PRO = { user: TEST_USER, entitlement: PRO_ENTITLEMENT };
const documents = {
  'screeners/KR': buildScreener([
    buildScreenerRow({ code: '1', name: 'Alder', total: 90, rank: 1, revenueGrowth: 0.15 }),
    buildScreenerRow({ code: '2', name: 'Birch', total: 76, rank: 2, revisionDirection: 'up' }),
    buildScreenerRow({ code: '3', name: 'Cedar', total: 75, rank: 3, revenueGrowth: 0.4 }),
    buildScreenerRow({ code: '4', name: 'Elm', total: 70, rank: 4, debtRatio: null }),
    buildScreenerRow({ code: '5', name: 'Fir', total: 69, rank: 5, industryId: 'energy' }),
    buildScreenerRow({ code: '6', name: 'Hazel', total: 45, rank: 6 }),
    buildScreenerRow({ code: '7', name: 'Larch', total: 80, rank: null, isInPool: false }),
  ]),
  'screeners/US': buildScreener(
    [buildScreenerRow({ code: 'OAK', name: 'Oak', market: 'US', total: 85 })],
    'US',
  ),
};

function renderDiscover(options: RenderOptions = {}): Promise<RenderedApp> {
  return renderScreen('Discover', { documents, ...options });
}

async function dragThumb(bound: 'minimum' | 'maximum', ...values: number[]): Promise<void> {
  const slider = screen.getByTestId(`score-range-${bound}`, { includeHiddenElements: true });
  fireEvent(slider, 'slidingStart');
  for (const value of values) fireEvent(slider, 'valueChange', value);
  fireEvent(slider, 'slidingComplete');
  await advanceTime();
}

async function saveScreen(name: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Save the current filters'), name);
  await pressButton('Save');
}

describe('the score range', () => {
  it('lists the ranked stocks in the range, highest first', async () => {
    await renderDiscover();
    expect(listStockNames()).toEqual(['Alder', 'Birch', 'Cedar', 'Elm', 'Fir']);
    expect(screen.getByText('5 stocks')).toBeOnTheScreen();
  });

  it('stops a free user at 20 points and offers PRO', async () => {
    const app = await renderDiscover();
    await dragThumb('minimum', 50);
    await dragThumb('maximum', 60);
    expect(screen.getByText('50 – 70')).toBeOnTheScreen();

    await pressButton('See PRO');
    expect(app.navigation.getCurrentRoute()?.name).toBe('Paywall');
  });

  it('shows one toast per drag', async () => {
    await renderDiscover();
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await dragThumb('maximum', 79, 78, 85, 70);
    await dragThumb('maximum', 79, 78);
    expect(announce.mock.calls).toEqual([[LIMIT_MESSAGE], [LIMIT_MESSAGE]]);
  });

  it('ticks for each step that moves a thumb', async () => {
    await renderDiscover();
    jest.mocked(selectionAsync).mockClear();
    await dragThumb('maximum', 81, 80, 79, 78);
    expect(selectionAsync).toHaveBeenCalledTimes(2);
  });

  it('moves a thumb one point for a screen reader', async () => {
    await renderDiscover();
    const thumb = screen.getByRole('adjustable', { name: 'Lowest score' });
    // `fireEvent` skips an element that ignores touches, but a screen reader does not.
    act(() => thumb.props.onAccessibilityAction({ nativeEvent: { actionName: 'increment' } }));
    expect(thumb).toHaveAccessibilityValue({ now: 61 });
  });

  it('lets PRO narrow to 5 points, with both bounds included', async () => {
    await renderDiscover(PRO);
    await dragThumb('minimum', 70);
    await dragThumb('maximum', 75);
    expect(listStockNames()).toEqual(['Cedar', 'Elm']);
  });

  it('narrows further as soon as the user subscribes', async () => {
    const app = await renderDiscover({ user: TEST_USER });
    act(() => app.billing.setEntitlement(PRO_ENTITLEMENT));
    await dragThumb('maximum', 61);
    expect(screen.getByText('60 – 65')).toBeOnTheScreen();
  });

  it('widens a 5-point range at the moment PRO expires', async () => {
    const expiresAt = TEST_TIME + 5_000;
    const app = await renderDiscover({ user: TEST_USER, entitlement: { isPro: true, expiresAt } });
    await dragThumb('maximum', 65);
    app.clock.setTime(expiresAt);
    await advanceTime(5_000);
    expect(screen.getByText('53 – 73')).toBeOnTheScreen();
  });

  it('ignores a layout event that arrives after its row has left the range', async () => {
    await renderDiscover();
    const lastCell = screen.root.find(
      (node) => typeof node.type === 'string' && node.props.index === 4,
    );
    const { onLayout } = lastCell.props;
    await dragThumb('minimum', 80);
    expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 60 } } })).not.toThrow();
  });

  it('re-renders no row that stays in the range', async () => {
    await renderDiscover();
    // A render always gives a host element a new props object.
    const getRowProps = () => ['Cedar', 'Elm', 'Fir'].map((name) => screen.getByText(name).props);
    const propsBeforeDrag = getRowProps();
    await dragThumb('maximum', 95, 89, 85);
    await dragThumb('minimum', 55, 45, 40);
    expect(listStockNames()).toEqual(['Birch', 'Cedar', 'Elm', 'Fir', 'Hazel']);
    expect(getRowProps().map((props, index) => props === propsBeforeDrag[index])).toEqual([
      true,
      true,
      true,
    ]);
  });
});

describe('conditions', () => {
  it('filters by revenue growth until its chip is removed', async () => {
    await renderDiscover();
    await pressButton(/^Revenue growth/);
    await pressButton('Above 10%, 2 stocks');
    expect(listStockNames()).toEqual(['Alder', 'Cedar']);

    await pressButton('Remove Revenue growth > 10%');
    expect(screen.getByText('5 stocks')).toBeOnTheScreen();
  });

  it('filters by a minimum for one part', async () => {
    await renderDiscover();
    await pressButton('Parts of the score');
    fireEvent.press(screen.getByRole('radio', { name: 'Earnings surprise 80+' }));
    await pressButton('Show 1 stock');
    expect(listStockNames()).toEqual(['Alder']);
  });

  it('adds unranked stocks on request', async () => {
    await renderDiscover();
    await pressButton('Stocks to search, Ranked 500');
    await pressButton(/^All stocks/);
    expect(listStockNames()).toContain('Larch');
  });

  it('sorts by the chosen figure and shows it', async () => {
    await renderDiscover();
    await pressButton(/^Sort by/);
    await pressButton('Highest revenue growth');
    expect(listStockNames().slice(0, 2)).toEqual(['Cedar', 'Alder']);
    expect(screen.getByText('#3 · KOSPI · Revenue +40.0%')).toBeOnTheScreen();
  });

  it('sends no request for a drag, a condition or a change of region', async () => {
    const app = await renderDiscover();
    const requestCount = app.database.requests.length;
    await dragThumb('minimum', 61, 62);
    await pressButton(/^Debt ratio/);
    await pressButton(/^Below 100%/);
    await pressButton('Market, Korea');
    await pressButton('US, 1 stock');
    expect(listStockNames()).toEqual(['Oak']);
    expect(app.database.requests).toHaveLength(requestCount);
  });

  it('keeps the conditions when it widens a range without matches', async () => {
    await renderDiscover();
    await pressButton(/^Consensus/);
    await pressButton(/^Estimates up/);
    await dragThumb('minimum', 80);
    await pressButton('Show all scores');
    expect(listStockNames()).toEqual(['Birch']);
  });

  it('offers a reset when nothing matches', async () => {
    await renderDiscover();
    await pressButton(/^Consensus/);
    await pressButton(/^Estimates down/);
    expect(screen.getByText('No stocks match — widen the range.')).toBeOnTheScreen();

    await pressButton('Reset filters');
    expect(screen.getByText('6 stocks')).toBeOnTheScreen();
  });
});

describe('screens', () => {
  it('applies a preset', async () => {
    await renderDiscover();
    await pressButton('Screens');
    await pressButton(/^Consensus up/);
    expect(listStockNames()).toEqual(['Birch']);
  });

  it('keeps a saved screen across a relaunch', async () => {
    const { storage, persistor } = await renderDiscover();
    await dragThumb('minimum', 76);
    await pressButton('Screens');
    await saveScreen('Top two');
    await act(() => persistor.flush());
    screen.unmount();

    await renderDiscover({ storage });
    await pressButton('Screens');
    await pressButton(/^Top two/);
    expect(listStockNames()).toEqual(['Alder', 'Birch']);
  });

  it('widens a saved 5-point screen only while the user is not PRO', async () => {
    const app = await renderDiscover(PRO);
    await dragThumb('maximum', 65);
    await pressButton('Screens');
    await saveScreen('Narrow');
    act(() => app.billing.setEntitlement(NO_ENTITLEMENT));
    await pressButton(/^Narrow/);
    expect(screen.getByText('53 – 73')).toBeOnTheScreen();
    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();

    act(() => app.billing.setEntitlement(PRO_ENTITLEMENT));
    expect(screen.getByText('60 – 65')).toBeOnTheScreen();
  });

  it('keeps a typed name when the sheet is dismissed', async () => {
    await renderDiscover();
    await pressButton('Screens');
    fireEvent.changeText(screen.getByLabelText('Save the current filters'), 'Draft');
    await pressButton('Close');
    await pressButton('Screens');
    expect(screen.getByDisplayValue('Draft')).toBeOnTheScreen();
  });

  it('refuses to overwrite a screen of the same name', async () => {
    await renderDiscover();
    await pressButton('Screens');
    await saveScreen('Mine');
    await saveScreen(' Mine ');
    expect(within(screen.getByRole('alert')).getByText(/already have a screen/)).toBeOnTheScreen();
  });

  it('restores a deleted screen on Undo', async () => {
    await renderDiscover();
    await pressButton('Screens');
    await saveScreen('Mine');
    await pressButton('Delete Mine');
    expect(screen.queryByText('Mine')).toBeNull();

    await pressButton('Undo');
    expect(screen.getByText('Mine')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  it('shows a skeleton and no count until the rows arrive', async () => {
    await renderDiscover({ prepare: ({ database }) => database.holdRequests('screeners/') });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText('0 stocks')).toBeNull();
  });

  it('recovers from a failed read on Retry', async () => {
    let restoreRequests: (() => void) | undefined;
    await renderDiscover({
      prepare: ({ database }) => (restoreRequests = database.failRequests()),
    });
    restoreRequests?.();
    await pressButton('Retry');
    expect(screen.getByText('5 stocks')).toBeOnTheScreen();
  });
});
