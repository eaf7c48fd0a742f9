import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { getKoreanTime } from '@yukgak/domain/dates';
import { encodeHistory } from '@yukgak/domain/documents/stockHistory';
import type { HistoryPoint } from '@yukgak/domain/documents/stocks';
import { createParts } from '@yukgak/domain/parts';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildDailyScore, buildStockDocument } from '../../testing/documents';
import { TEST_USER } from '../../testing/fakeAuth';
import { PRO_ENTITLEMENT } from '../../testing/fakeBilling';
import { advanceTime, renderScreen } from '../../testing/renderApp';
import type { RenderOptions } from '../../testing/renderApp';

const CODE = '000001';
const CHART_WIDTH = 300;

function buildPoint(date: string, total: number, isBackfilled = false): HistoryPoint {
  return { date, total, parts: createParts(() => total), close: 100 * total, isBackfilled };
}

const HISTORY = [
  buildPoint('2026-11-17', 62),
  buildPoint('2026-11-24', 71),
  buildPoint('2026-11-30', 80),
];
const LONG_HISTORY = {
  [`stockHistories/${CODE}`]: {
    history: encodeHistory([buildPoint('2026-10-02', 35), ...HISTORY]),
  },
};

async function renderChart(history: HistoryPoint[], options: RenderOptions = {}) {
  const documents = {
    [`stocks/${CODE}`]: buildStockDocument({ history, date: history.at(-1)?.date }),
    ...options.documents,
  };
  const app = await renderScreen('StockDetail', { ...options, params: { code: CODE }, documents });
  fireEvent(screen.getByRole('adjustable'), 'layout', {
    nativeEvent: { layout: { width: CHART_WIDTH } },
  });
  await advanceTime();
  return app;
}

async function scrubTo(x: number): Promise<void> {
  act(() => fireGestureHandler(getByGestureTestId('chart-scrub'), [{ x }]));
  await advanceTime();
}

test('scrubbing shows that day’s parts beside the latest', async () => {
  await renderChart(HISTORY);

  await scrubTo(0);

  const comparison = within(screen.getByTestId('day-comparison'));
  expect(comparison.getAllByText('62')).toHaveLength(7);
  expect(comparison.getAllByText('▲18')).toHaveLength(7);
});

test('only the day on which the finger settles has its summary read', async () => {
  const path = `dailyScores/${CODE}_2026-11-17`;
  const { database } = await renderChart(HISTORY, {
    documents: { [path]: buildDailyScore({ summary: 'Estimates fell.' }) },
  });

  await scrubTo(CHART_WIDTH / 2);
  await scrubTo(0);
  await advanceTime(600);

  expect(screen.getByText('Estimates fell.')).toBeOnTheScreen();
  expect(database.requests.filter((request) => request.path.startsWith('dailyScores'))).toEqual([
    { method: 'getDocument', path },
  ]);
});

test('an outdated chart says that its summaries are past the tier’s window', async () => {
  await renderChart(HISTORY, { time: getKoreanTime('2026-12-21', 9) });

  await scrubTo(0);

  expect(screen.getByText('Summaries go back 14 days from today.')).toBeOnTheScreen();
});

test('a screen reader steps through the days', async () => {
  await renderChart(HISTORY);

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: 'Nov 24, score 71, close ₩7,100',
  });
});

test('a day before 2026-03-30 has no data', async () => {
  await renderChart([buildPoint('2026-03-30', 70), buildPoint('2026-03-31', 80)], {
    time: getKoreanTime('2026-04-01', 9),
  });

  await scrubTo(0);

  expect(screen.getByText('No data.')).toBeOnTheScreen();
  expect(screen.getByText('Scores are kept from Mar 30, 2026.')).toBeOnTheScreen();
});

test('backfilled days are explained', async () => {
  await renderChart([buildPoint('2026-11-27', 70, true), buildPoint('2026-11-30', 80)]);

  expect(screen.getByText('Scored later, from the facts known on that day')).toBeOnTheScreen();
});

test('the 60-day window leads a guest to the Paywall', async () => {
  const { navigation } = await renderChart(HISTORY);

  fireEvent.press(screen.getByRole('radio', { name: '60 days, needs PRO' }));
  await advanceTime();

  expect(navigation.getCurrentRoute()?.name).toBe('Paywall');
});

test('PRO sees 60 days until the subscription expires', async () => {
  const { billing } = await renderChart(HISTORY, {
    documents: LONG_HISTORY,
    user: TEST_USER,
    entitlement: PRO_ENTITLEMENT,
  });
  expect(screen.getByRole('adjustable', { name: /from 35 on Oct 2/ })).toBeOnTheScreen();

  act(() => billing.setEntitlement({ isPro: false, expiresAt: null }));
  await advanceTime();

  expect(screen.getByRole('adjustable', { name: /from 62 on Nov 17/ })).toBeOnTheScreen();
});
