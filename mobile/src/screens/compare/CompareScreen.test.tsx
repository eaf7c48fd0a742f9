import { fireEvent, screen } from '@testing-library/react-native';

import { buildDailyScore, buildStockDocument } from '../../testing/documents';
import { advanceTime, renderScreen } from '../../testing/renderApp';
import type { RenderOptions } from '../../testing/renderApp';

const DOCUMENTS = {
  'stocks/A': buildStockDocument({ code: 'A', score: buildDailyScore({ total: 80 }) }),
  'stocks/B': buildStockDocument({
    code: 'B',
    score: buildDailyScore({ total: 50, imputedParts: ['consensus'] }),
  }),
  'stocks/C': buildStockDocument({ code: 'C', unscoredReason: 'halted' }),
  'stocks/BRK.B': buildStockDocument({ code: 'BRK.B', market: 'US' }),
};

function renderCompare(codes: string[], options: RenderOptions = {}) {
  return renderScreen('Compare', { ...options, params: { codes }, documents: DOCUMENTS });
}

test('shows parts and key figures side by side', async () => {
  await renderCompare(['A', 'B']);

  expect(screen.getByLabelText('Value: Company A 80, Company B 50')).toBeOnTheScreen();
  expect(screen.getByLabelText('PER: Company A 10.0×, Company B 10.0×')).toBeOnTheScreen();
});

test('marks a part without data', async () => {
  await renderCompare(['A', 'B']);

  expect(screen.getByLabelText('Consensus: Company A 80, Company B *50')).toBeOnTheScreen();
});

test('leaves out the last score of a halted stock', async () => {
  await renderCompare(['A', 'C']);

  expect(screen.getByLabelText('Value: Company A 80, Company C –')).toBeOnTheScreen();
});

test('warns that Korean and US scores are not comparable', async () => {
  await renderCompare(['A', 'BRK.B']);

  expect(screen.getByText(/ranked separately/)).toBeOnTheScreen();
});

test('takes the first three distinct codes', async () => {
  const { database } = await renderCompare(['A', 'A', 'B', 'C', 'BRK.B']);

  expect(database.requests.map(({ path }) => path)).toEqual(['stocks/A', 'stocks/B', 'stocks/C']);
  expect(screen.queryByRole('button', { name: /^Add a stock/ })).toBeNull();
});

test('opens Search to add a stock', async () => {
  const { navigation } = await renderCompare(['A']);

  fireEvent.press(screen.getByRole('button', { name: /^Add a stock/ }));
  await advanceTime();

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Search',
    params: { compareCodes: ['A'] },
  });
});

test('removes a stock', async () => {
  await renderCompare(['A', 'B']);

  fireEvent.press(screen.getByRole('button', { name: 'Remove Company A' }));

  expect(await screen.findByLabelText('Value: Company B 50')).toBeOnTheScreen();
});

test('keeps the other stocks when one fails to load', async () => {
  await renderCompare(['A', 'B'], { prepare: ({ database }) => database.failRequests('stocks/B') });

  expect(screen.getByText('Couldn’t load')).toBeOnTheScreen();
  expect(screen.getByLabelText('Value: Company A 80')).toBeOnTheScreen();
});
