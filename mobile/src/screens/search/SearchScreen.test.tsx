import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildScreenerRow } from '@yukgak/domain/testing/buildScreenerRow';

import { buildScreener } from '../../testing/documents';
import { listStockNames, pressButton } from '../../testing/interactions';
import { advanceTime, renderScreen } from '../../testing/renderApp';

const MARKUP_NAME = 'A&amp;B <b>*[x](y)| {{text}} $t(prompt)';
const documents = {
  'screeners/KR': buildScreener([
    buildScreenerRow({
      code: '009150',
      name: 'Samsung Electro-Mechanics',
      nameKo: '삼성전기',
      marketCap: 2e13,
    }),
    buildScreenerRow({
      code: '005930',
      name: 'Samsung Electronics',
      nameKo: '삼성전자',
      marketCap: 6e14,
    }),
    buildScreenerRow({
      code: '0126Z0',
      name: 'Newcomer',
      total: null,
      unscoredReason: 'newListing',
    }),
    buildScreenerRow({ code: '777770', name: MARKUP_NAME, rank: null, topPercent: 40 }),
  ]),
  'screeners/US': buildScreener(
    [buildScreenerRow({ code: 'BRK.B', name: 'Berkshire Hathaway', market: 'US' })],
    'US',
  ),
};

async function typeText(text: string): Promise<void> {
  fireEvent.changeText(screen.getByPlaceholderText(/./), text);
  await advanceTime();
}

it('finds Korean and US stocks without a request', async () => {
  const app = await renderScreen('Search', { documents });
  const requestCount = app.database.requests.length;
  await typeText('ㅅㅅㅈㅈ');
  expect(listStockNames()).toEqual(['Samsung Electronics']);
  await typeText('brk.b');
  expect(listStockNames()).toEqual(['Berkshire Hathaway']);
  expect(app.database.requests).toHaveLength(requestCount);
});

it('gives the reason that a stock has no score', async () => {
  await renderScreen('Search', { documents });
  await typeText('0126Z0');
  expect(screen.getByText('Newly listed · KOSPI · 0126Z0')).toBeOnTheScreen();
});

it('gives the percentile of a scored stock without a rank', async () => {
  await renderScreen('Search', { documents });
  await typeText('777770');
  expect(screen.getByText('Top 40% · KOSPI · 777770')).toBeOnTheScreen();
});

it('shows markup in a name as text', async () => {
  await renderScreen('Search', { documents });
  await typeText('777770');
  expect(screen.getByText(MARKUP_NAME)).toBeOnTheScreen();
});

it('quotes unmatched text as it was typed', async () => {
  await renderScreen('Search', { documents });
  await typeText(`zz ${MARKUP_NAME}`);
  expect(screen.getByText(`No stock matches “zz ${MARKUP_NAME}”`)).toBeOnTheScreen();
});

it('opens the picked stock', async () => {
  const app = await renderScreen('Search', { documents });
  await typeText('삼전');
  await pressButton(/^Samsung Electronics/);
  expect(app.navigation.getCurrentRoute()).toMatchObject({
    name: 'StockDetail',
    params: { code: '005930' },
  });
});

it('lists a pick under Recent until it is cleared', async () => {
  const app = await renderScreen('Search', { documents });
  await typeText('new');
  await pressButton(/^Newcomer/);
  act(() => app.navigation.goBack());
  await pressButton('Clear search');
  expect(listStockNames()).toContain('Newcomer');

  await pressButton('Clear');
  expect(listStockNames()).not.toContain('Newcomer');
});

it('leaves out the stocks that are already being compared', async () => {
  await renderScreen('Search', { documents, params: { compareCodes: ['005930'] } });
  await typeText('samsung');
  expect(listStockNames()).toEqual(['Samsung Electro-Mechanics']);
});

it('returns to Compare with the pick added', async () => {
  const app = await renderScreen('Search', { documents, params: { compareCodes: ['005930'] } });
  await pressButton(/^Berkshire/);
  expect(app.navigation.getCurrentRoute()).toMatchObject({
    name: 'Compare',
    params: { codes: ['005930', 'BRK.B'] },
  });
});

it('works offline after a relaunch', async () => {
  const { storage, persistor } = await renderScreen('Search', { documents });
  await act(() => persistor.flush());
  screen.unmount();

  await renderScreen('Search', {
    storage,
    isOnline: false,
    prepare: ({ database }) => database.failRequests(),
  });
  await typeText('삼성저');
  expect(listStockNames()).toEqual(['Samsung Electronics', 'Samsung Electro-Mechanics']);
  expect(screen.getByText('Last updated Nov 30')).toBeOnTheScreen();
});

it('does not claim that nothing matches while a region has failed to load', async () => {
  await renderScreen('Search', {
    documents,
    prepare: ({ database }) => database.failRequests('screeners/KR'),
  });
  await typeText('samsung');
  expect(screen.getByText('Couldn’t load the stocks')).toBeOnTheScreen();
});
