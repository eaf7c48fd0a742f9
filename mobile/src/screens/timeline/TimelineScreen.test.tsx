import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from '@yukgak/domain/dates';
import type { ScoreDelta } from '@yukgak/domain/documents/scores';

import { SCORE_DATE } from '../../testing/documents';
import { TEST_USER } from '../../testing/fakeAuth';
import { PRO_ENTITLEMENT } from '../../testing/fakeBilling';
import { advanceTime, renderScreen } from '../../testing/renderApp';
import { buildWatchlist } from '../../testing/userDocuments';

const CODE = '000001';
const WATCHLIST = buildWatchlist(1);
const PRO = { user: TEST_USER, entitlement: PRO_ENTITLEMENT };
const CHANGE: ScoreDelta = {
  code: CODE,
  name: 'Hanul',
  nameKo: '하늘',
  region: 'KR',
  date: SCORE_DATE,
  previousDate: '2026-11-27',
  total: 85,
  delta: 2,
  moverRank: null,
  roundingHundredths: 0,
  contributions: [
    { part: 'valueGap', hundredths: -300, cause: 'priceChange', report: null },
    { part: 'consensus', hundredths: 260, cause: 'estimateChange', report: null },
    { part: 'surprise', hundredths: 240, cause: 'earningsAnnouncement', report: null },
  ],
};

test('names the largest cause in the direction of the change', async () => {
  await renderScreen('Timeline', {
    ...PRO,
    documents: { ...WATCHLIST, [`scoreDeltas/${CODE}_${SCORE_DATE}`]: CHANGE },
  });
  expect(
    screen.getByLabelText('Hanul, score 85, up 2, Consensus · Analysts changed estimates'),
  ).toBeOnTheScreen();
});

test('asks for at most 30 codes in one query', async () => {
  const { database } = await renderScreen('Timeline', {
    ...PRO,
    documents: buildWatchlist(65),
  });
  const codeLists = database.requests
    .filter(({ path }) => path === 'scoreDeltas')
    .map(({ query }) => query?.filters?.[0]?.value);
  expect(codeLists).toMatchObject([{ length: 30 }, { length: 30 }, { length: 5 }]);
});

test('loads the next page near the end of the list', async () => {
  const dates = Array.from({ length: 31 }, (_, index) => addDays(SCORE_DATE, -index));
  const changes = Object.fromEntries(
    dates.map((date) => [`scoreDeltas/${CODE}_${date}`, { ...CHANGE, date }]),
  );
  await renderScreen('Timeline', { ...PRO, documents: { ...WATCHLIST, ...changes } });
  fireEvent(screen.getByTestId('timeline-list'), 'endReached');
  await advanceTime();
  expect(screen.getByText('That’s every change in the last 60 days.')).toBeOnTheScreen();
});
