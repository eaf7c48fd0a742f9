import { fireEvent, screen } from '@testing-library/react-native';
import { FILING_TYPES } from '@yukgak/domain/documents/feeds';
import type { Filing } from '@yukgak/domain/documents/feeds';

import { TEST_TIME } from '../../testing/documents';
import { TEST_USER } from '../../testing/fakeAuth';
import { PRO_ENTITLEMENT } from '../../testing/fakeBilling';
import { buildFilingDocuments } from '../../testing/feedDocuments';
import { advanceTime, renderScreen } from '../../testing/renderApp';
import type { RenderOptions } from '../../testing/renderApp';

// Today is 2026-12-01, so the free window starts on 11-24.
const DATED_FILINGS = [{ date: '2026-11-23' }, { date: '2026-11-24' }, { date: '2026-11-30' }];

function renderFilings(filings: Partial<Filing>[], options: RenderOptions = {}) {
  return renderScreen('Filings', {
    ...options,
    documents: { ...buildFilingDocuments(filings), ...options.documents },
  });
}

function getVisibleTitles(): string[] {
  return screen
    .queryAllByText(/^Filing \d+$/)
    .map((text) => text.props.children)
    .sort();
}

async function pressControl(
  role: 'button' | 'radio' | 'link',
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

async function scrollToEnd(): Promise<void> {
  fireEvent(screen.getByTestId('filing-list'), 'endReached');
  await advanceTime();
}

test('a free user sees the last 7 days and a locked row for the rest', async () => {
  await renderFilings(DATED_FILINGS);

  expect(getVisibleTitles()).toEqual(['Filing 002', 'Filing 003']);
  expect(
    screen.getByRole('button', { name: 'Filings older than 7 days, needs PRO' }),
  ).toBeOnTheScreen();
});

test('PRO sees the full period', async () => {
  await renderFilings(DATED_FILINGS, { user: TEST_USER, entitlement: PRO_ENTITLEMENT });

  expect(getVisibleTitles()).toEqual(['Filing 001', 'Filing 002', 'Filing 003']);
});

test('filings of one day share a heading', async () => {
  await renderFilings([{}, {}]);

  expect(screen.getAllByRole('header', { name: 'Mon, Nov 30' })).toHaveLength(1);
});

test('a chip narrows the list to its type', async () => {
  await renderFilings([{ type: FILING_TYPES.contract }, { type: FILING_TYPES.earnings }]);

  await pressControl('button', 'Contracts');

  expect(getVisibleTitles()).toEqual(['Filing 001']);
});

test('an empty type offers every type', async () => {
  await renderFilings([{}]);
  await pressControl('button', 'Contracts');

  await pressControl('button', 'Show all types');

  expect(getVisibleTitles()).toEqual(['Filing 001']);
});

test('the scope widens from the pool to all stocks', async () => {
  await renderFilings([{}, { isInPool: false }]);
  expect(getVisibleTitles()).toEqual(['Filing 001']);

  await pressControl('radio', 'All stocks');

  expect(getVisibleTitles()).toEqual(['Filing 001', 'Filing 002']);
});

test('US filings have their own list', async () => {
  await renderFilings([{}, { region: 'US' }]);

  await pressControl('radio', 'US');

  expect(getVisibleTitles()).toEqual(['Filing 002']);
});

test('a code narrows the list to one stock', async () => {
  const documents = buildFilingDocuments([{}, { code: '0126Z0', isInPool: false }]);
  await renderScreen('Filings', { params: { code: '0126Z0' }, documents });

  expect(getVisibleTitles()).toEqual(['Filing 002']);
});

test('the watchlist scope covers more than 30 stocks', async () => {
  const codes = Array.from({ length: 31 }, (_, index) => `W${100 + index}`);
  const watchItems = codes.map((code) => [
    `users/${TEST_USER.uid}/watch/${code}`,
    { code, addedAt: TEST_TIME },
  ]);
  await renderFilings([{ code: 'W100' }, { code: 'W130' }, { code: 'X' }], {
    user: TEST_USER,
    documents: Object.fromEntries(watchItems),
  });

  await pressControl('radio', 'Watchlist');

  expect(getVisibleTitles()).toEqual(['Filing 001', 'Filing 002']);
});

test('the watchlist scope asks a guest to sign in', async () => {
  await renderFilings([{}]);

  await pressControl('radio', 'Watchlist');

  expect(screen.getByText('Sign in to follow your stocks')).toBeOnTheScreen();
});

test('the next page starts after the last filing', async () => {
  const { database } = await renderFilings(Array(40).fill({}));

  await scrollToEnd();

  expect(database.requests.map(({ query }) => query?.startAfter)).toEqual([
    undefined,
    ['2026-11-30', '011'],
  ]);
});

test('a failed next page keeps the list and offers Retry', async () => {
  const { database } = await renderFilings(Array(40).fill({}));
  database.failRequests();

  await scrollToEnd();

  expect(screen.getByText('Couldn’t load more filings')).toBeOnTheScreen();
  expect(getVisibleTitles()).toContain('Filing 040');
});

test('a row opens the original document', async () => {
  await renderFilings([{}]);

  await pressControl('link', /Filing 001/);

  expect(screen.getByTestId('document-viewer')).toHaveTextContent('https://filings.example/001');
});
