import { fireEvent, screen } from '@testing-library/react-native';
import { getKoreanTime } from '@yukgak/domain/dates';
import { buildScreenerRow } from '@yukgak/domain/testing/buildScreenerRow';

import {
  buildHomeSnapshot,
  buildScreener,
  buildStockCard,
  SCORE_DATE,
  TEST_TIME,
} from '../../testing/documents';
import { TEST_USER } from '../../testing/fakeAuth';
import { PRO_ENTITLEMENT } from '../../testing/fakeBilling';
import { advanceTime, renderApp, renderScreen } from '../../testing/renderApp';

const MOVERS = Array.from({ length: 20 }, (_, index) => ({
  code: `M${index + 1}`,
  name: `Mover ${index + 1}`,
  nameKo: `급변 ${index + 1}`,
  total: 60,
  delta: 30 - index,
  region: 'KR',
  date: SCORE_DATE,
  moverRank: index + 1,
}));
const CARD = buildStockCard({ code: '0126Z0', name: 'Hanul & <b>Sons</b>', total: 89, delta: 3 });
const DOCUMENTS = {
  'homeSnapshots/KR': buildHomeSnapshot({ cards: [CARD], movers: MOVERS.slice(0, 5) }),
  'homeSnapshots/US': buildHomeSnapshot({
    region: 'US',
    marketIndex: null,
    cards: [
      buildStockCard({ code: 'POP', market: 'US', usGroup: 'popular' }),
      buildStockCard({ code: 'KEY', market: 'US', usGroup: 'quality', rank: 2 }),
    ],
  }),
  ...Object.fromEntries(MOVERS.map((mover) => [`scoreDeltas/${mover.code}_${SCORE_DATE}`, mover])),
};
const PRO = { documents: DOCUMENTS, user: TEST_USER, entitlement: PRO_ENTITLEMENT };

async function selectOption(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

describe('Home', () => {
  test('costs a guest one request', async () => {
    const { database } = await renderApp({ documents: DOCUMENTS });
    expect(database.requests).toEqual([{ method: 'getDocument', path: 'homeSnapshots/KR' }]);
  });

  test('reads a card as one sentence, with markup in a name left as text', async () => {
    await renderApp({ documents: DOCUMENTS });
    expect(
      screen.getByLabelText(
        'Hanul & <b>Sons</b>, score 89, up 3, rank 1, KOSPI, Revenue up 20% on the year',
      ),
    ).toBeOnTheScreen();
  });

  test("shows today's date in Seoul beside the scores' date", async () => {
    await renderApp({ documents: DOCUMENTS, time: getKoreanTime('2026-12-01', 8) });
    expect(screen.getByText('Tue, Dec 1')).toBeOnTheScreen();
    expect(screen.getByText('Scores from Nov 30 close')).toBeOnTheScreen();
  });

  test('names the band of each gauge', async () => {
    await renderApp({ documents: DOCUMENTS });
    expect(
      screen.getByLabelText('Overheating 34 (Cool), Sentiment 58 (Neutral)'),
    ).toBeOnTheScreen();
  });

  test('mounts only the cards near the viewport', async () => {
    const cards = Array.from({ length: 100 }, (_, index) => buildStockCard({ code: `C${index}` }));
    await renderApp({ documents: { 'homeSnapshots/KR': buildHomeSnapshot({ cards }) } });
    expect(screen.getAllByTestId('score-card').length).toBeLessThan(30);
  });

  test('opens Stock Detail with the tapped card as its preview', async () => {
    const { navigation } = await renderApp({ documents: DOCUMENTS });
    fireEvent.press(screen.getByTestId('score-card'));
    await advanceTime();
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'StockDetail',
      params: { code: '0126Z0', preview: CARD },
    });
  });

  test('filters the US cards by group', async () => {
    await renderApp({ documents: DOCUMENTS });
    await selectOption('US');
    await selectOption('Key');
    expect(screen.getByTestId('score-card')).toHaveAccessibleName(/^Company KEY/);
  });

  test('never shows Korean cards while the US ones load', async () => {
    await renderApp({
      documents: DOCUMENTS,
      prepare: ({ database }) => database.holdRequests('homeSnapshots/US'),
    });
    await selectOption('US');
    expect(screen.queryByTestId('score-card')).toBeNull();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('explains that nothing is published yet', async () => {
    await renderApp();
    expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
  });

  test.each([
    ['kr', '#c21f48'],
    ['west', '#07744f'],
  ] as const)('colours a gain by the %s convention', async (colorMode, color) => {
    await renderApp({ documents: DOCUMENTS, preferences: { appearance: 'light', colorMode } });
    expect(screen.getByText('▲3')).toHaveStyle({ color });
  });

  test.each([
    ['2026-12-03', 0],
    ['2026-12-04', 1],
  ])('on %s shows %i stale warnings for the scores of 2026-11-30', async (today, warningCount) => {
    await renderApp({ documents: DOCUMENTS, time: getKoreanTime(today, 12) });
    expect(screen.queryAllByText(/may be out of date/)).toHaveLength(warningCount);
  });
});

describe('sharp movers', () => {
  test('a guest gets 5 and a row that offers the rest', async () => {
    await renderScreen('Movers', { params: { region: 'KR' }, documents: DOCUMENTS });
    expect(screen.getAllByTestId('stock-row')).toHaveLength(5);
    expect(screen.getByLabelText('See up to 20 with PRO, needs PRO')).toBeOnTheScreen();
  });

  test('a mover shows its rank beside its move', async () => {
    const screener = buildScreener([buildScreenerRow({ code: 'M1', total: 60, rank: 130 })]);
    await renderScreen('Movers', {
      params: { region: 'KR' },
      documents: { ...DOCUMENTS, 'screeners/KR': screener },
    });
    expect(screen.getByText('#130 · 30 → 60')).toBeOnTheScreen();
  });

  test('a PRO user gets 20', async () => {
    await renderApp(PRO);
    expect(screen.getAllByTestId('mover-tile')).toHaveLength(20);
  });

  test('the list returns to 5 when PRO expires', async () => {
    const { clock } = await renderApp({
      ...PRO,
      entitlement: { isPro: true, expiresAt: TEST_TIME + 1000 },
    });
    clock.setTime(TEST_TIME + 1000);
    await advanceTime(1000);
    expect(screen.getAllByTestId('mover-tile')).toHaveLength(5);
  });

  test('a failed PRO query keeps the first 5 and offers Retry', async () => {
    await renderScreen('Movers', {
      ...PRO,
      params: { region: 'KR' },
      prepare: ({ database }) => database.failRequests('scoreDeltas'),
    });
    expect(screen.getAllByTestId('stock-row')).toHaveLength(5);
    expect(screen.getByLabelText('Retry')).toBeOnTheScreen();
  });
});
