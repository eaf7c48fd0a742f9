import { fireEvent, screen } from '@testing-library/react-native';
import type { StockDocument } from '@yukgak/domain/documents/stocks';
import { buildScreenerRow } from '@yukgak/domain/testing/buildScreenerRow';
import { RefreshControl, Share } from 'react-native';

import {
  buildDailyScore,
  buildScreener,
  buildStockCard,
  buildStockDocument,
} from '../../testing/documents';
import { TEST_USER } from '../../testing/fakeAuth';
import { PRO_ENTITLEMENT } from '../../testing/fakeBilling';
import { buildFilingDocuments } from '../../testing/feedDocuments';
import { advanceTime, renderScreen } from '../../testing/renderApp';
import type { RenderOptions } from '../../testing/renderApp';

const CODE = '000001';
const REPORT = {
  receiptNo: '20261116000001',
  url: 'https://filings.example/report',
  periodEnd: '2026-09-30',
  filedDate: '2026-11-16',
  basis: 'separate',
} as const;

function renderStock(overrides: Partial<StockDocument> = {}, options: RenderOptions = {}) {
  const documents = { [`stocks/${CODE}`]: buildStockDocument(overrides), ...options.documents };
  return renderScreen('StockDetail', { ...options, params: { code: CODE }, documents });
}

function expandPart(name: string): void {
  fireEvent.press(screen.getByRole('button', { name: new RegExp(`^${name}, \\d+ out of 100`) }));
}

describe('loading', () => {
  test('paints the name, score and hexagon from the preview before any request returns', async () => {
    await renderScreen('StockDetail', {
      params: { code: CODE, preview: buildStockCard({ total: 85 }) },
      prepare: ({ database }) => database.holdRequests(),
    });

    expect(screen.getByRole('header', { name: 'Company 000001' })).toBeOnTheScreen();
    expect(screen.getByTestId('detail-total')).toHaveTextContent('85');
    expect(screen.getByRole('image', { name: /^Consensus 85/ })).toBeOnTheScreen();
  });

  test('costs a guest four requests', async () => {
    const { database } = await renderStock();

    expect(database.requests.map(({ path }) => path).sort()).toEqual([
      'filings',
      'news',
      'screeners/KR',
      'stocks/000001',
    ]);
  });

  test('says that an unknown code is not a stock', async () => {
    await renderScreen('StockDetail', { params: { code: 'BRK.X' } });

    expect(screen.getByText('No stock with the code BRK.X')).toBeOnTheScreen();
  });

  test('keeps the other sections when one fails', async () => {
    await renderStock(
      {},
      {
        documents: buildFilingDocuments([{}]),
        prepare: ({ database }) => database.failRequests('news'),
      },
    );

    expect(screen.getByText('Couldn’t load the news')).toBeOnTheScreen();
    expect(screen.getByText('Filing 001')).toBeOnTheScreen();
  });

  test('shows a recently opened stock offline, with its date', async () => {
    const { storage } = await renderStock();
    await advanceTime(2000);
    screen.unmount();

    await renderStock({}, { storage, isOnline: false });

    expect(screen.getByText('Last updated Nov 30')).toBeOnTheScreen();
    expect(screen.getAllByTestId('part-bar')).toHaveLength(6);
  });

  test('refreshes the stock and its feeds on a pull', async () => {
    const { database } = await renderStock();
    database.requests.length = 0;

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime();

    expect(database.requests.map(({ path }) => path).sort()).toEqual([
      'filings',
      'news',
      'stocks/000001',
    ]);
  });

  test('loads the stock on Retry after a failure', async () => {
    let restoreRequests = (): void => undefined;
    await renderStock(
      {},
      { prepare: ({ database }) => (restoreRequests = database.failRequests()) },
    );

    restoreRequests();
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Revenue rose 20% on the year.')).toBeOnTheScreen();
  });
});

describe('score', () => {
  test('shows weighted parts that add up to the total', async () => {
    const parts = {
      consensus: 41,
      qAccel: 63,
      valueGap: 22,
      surprise: 70,
      soundness: 87,
      priceAppeal: 26,
    };
    await renderStock({ score: buildDailyScore({ parts, total: 50 }) });

    // 8.20 + 9.45 + 4.40 + 10.50 + 13.05 + 3.90 = 49.50
    const terms = [
      '20% = 8.20',
      '15% = 9.45',
      '20% = 4.40',
      '15% = 10.50',
      '15% = 13.05',
      '15% = 3.90',
    ];
    for (const term of terms) expect(screen.getByText(`×${term}`)).toBeOnTheScreen();
    expect(screen.getByLabelText('Total 49.50, rounded to 50')).toBeOnTheScreen();
  });

  test('expands a part to each metric’s value, period and percentile', async () => {
    const revenueGrowth = { value: 0.936, percentile: 92, periodEnd: '2026-09-30', report: REPORT };
    await renderStock({ metrics: { revenueGrowth } });

    expandPart('Quarterly acceleration');

    expect(screen.getByText('+93.6%')).toBeOnTheScreen();
    expect(screen.getByText('Weight 25% · quarter to Sep 30')).toBeOnTheScreen();
    expect(screen.getByText('Top 8%')).toBeOnTheScreen();
  });

  test('opens the report that a metric came from', async () => {
    const equityRatio = { value: 0.6, percentile: 70, periodEnd: '2026-09-30', report: REPORT };
    await renderStock({ metrics: { equityRatio } });

    expandPart('Financial soundness');
    fireEvent.press(screen.getByRole('link', { name: 'Report filed Nov 16 · separate' }));

    expect(await screen.findByText(REPORT.url)).toBeOnTheScreen();
  });

  test('shows a yield as PER, and a negative one as Loss', async () => {
    const result = { percentile: 50, periodEnd: '2026-11-30', report: null };
    await renderStock({
      metrics: {
        forwardEarningsYield: { ...result, value: 1 / 20 },
        trailingEarningsYield: { ...result, value: -1 / 135 },
      },
    });

    expandPart('Valuation gap');

    expect(screen.getByText('20.0×')).toBeOnTheScreen();
    expect(screen.getByText('Loss')).toBeOnTheScreen();
  });

  test('marks a part without data as neutral', async () => {
    await renderStock({ score: buildDailyScore({ imputedParts: ['consensus'] }) });

    expect(
      screen.getByRole('button', { name: /^Consensus.*No data, neutral 50$/ }),
    ).toBeOnTheScreen();
  });

  test('says that US stocks have no earnings estimates', async () => {
    await renderStock({ market: 'US' });

    expect(screen.getByText(/no earnings estimates for US stocks/)).toBeOnTheScreen();
  });

  test('lists causes that add up to the change', async () => {
    await renderStock({
      change: {
        previousDate: '2026-11-27',
        delta: 13,
        contributions: [
          { part: 'qAccel', hundredths: 1170, cause: 'newReport', report: REPORT },
          { part: 'valueGap', hundredths: 140, cause: 'peerChange', report: null },
        ],
        roundingHundredths: -10,
      },
    });

    expect(screen.getByText('67 → 80')).toBeOnTheScreen();
    expect(screen.getByText('Other stocks moved')).toBeOnTheScreen();
    for (const term of ['▲11.70', '▲1.40', '▼0.10'])
      expect(screen.getByText(term)).toBeOnTheScreen();
  });

  test('explains a risk flag', async () => {
    await renderStock({ riskFlags: ['negativeEquity'] });

    expect(screen.getByText(/^Liabilities exceed assets/)).toBeOnTheScreen();
  });

  test('shares the score with a link to the stock', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderStock();

    fireEvent.press(screen.getByRole('button', { name: 'Share' }));

    expect(share).toHaveBeenCalledWith({
      message:
        'Company 000001 scores 80 out of 100 on Yukgak (Nov 30). Revenue rose 20% on the year.\nyukgak://stock/000001',
    });
  });
});

describe('unscored stocks', () => {
  test('a new listing says why it has no score', async () => {
    await renderStock({ score: null, unscoredReason: 'newListing' });

    expect(screen.getByText('A first score needs 20 trading days of prices.')).toBeOnTheScreen();
    expect(screen.queryByTestId('detail-total')).toBeNull();
  });

  test('a preferred share leads to its common share', async () => {
    const { navigation } = await renderStock({
      score: null,
      unscoredReason: 'preferredShare',
      commonShareCode: '0126Z0',
    });

    fireEvent.press(screen.getByRole('button', { name: 'See the common share' }));
    await advanceTime();

    expect(navigation.getCurrentRoute()?.params).toEqual({ code: '0126Z0' });
  });

  test('a halted stock shows its last score with its date', async () => {
    await renderStock({ score: buildDailyScore({ date: '2026-11-20' }), unscoredReason: 'halted' });

    expect(screen.getByText('Last score · Nov 20')).toBeOnTheScreen();
    expect(screen.getByText(/^Not traded/)).toBeOnTheScreen();
  });
});

describe('sections', () => {
  test('compares the stock with its two best industry peers', async () => {
    const rows = [70, 60, 90, 75].map((total, index) =>
      buildScreenerRow({ code: `00000${index + 1}`, total }),
    );
    const { navigation } = await renderStock(
      {},
      { documents: { 'screeners/KR': buildScreener(rows) } },
    );

    fireEvent.press(screen.getByRole('button', { name: 'Compare side by side' }));
    await advanceTime();

    expect(navigation.getCurrentRoute()?.params).toEqual({ codes: [CODE, '000003', '000004'] });
  });

  test('names a change of sign instead of showing it as growth', async () => {
    const quarter = { currency: 'KRW', revenue: null, profitMeasure: 'operatingProfit' } as const;
    await renderStock({
      quarters: [
        { ...quarter, periodEnd: '2025-09-30', profit: -1e9 },
        { ...quarter, periodEnd: '2026-09-30', profit: 5e8 },
      ],
    });

    expect(screen.getByText('Turned profitable')).toBeOnTheScreen();
  });

  test('locks the flow for a guest', async () => {
    await renderStock();

    expect(screen.getByRole('button', { name: /^Net buying.*needs PRO$/ })).toBeOnTheScreen();
  });

  test('shows PRO the flow and labels estimates', async () => {
    const flow = {
      code: CODE,
      foreign: 2e9,
      institution: 0,
      individual: -2e9,
      otherCorp: 0,
      isEstimated: true,
    };
    const documents = {
      [`investorFlow/${CODE}_2026-11-27`]: { ...flow, date: '2026-11-27' },
      [`investorFlow/${CODE}_2026-11-30`]: { ...flow, date: '2026-11-30' },
    };
    await renderStock({}, { documents, user: TEST_USER, entitlement: PRO_ENTITLEMENT });

    expect(screen.getByText('Net buying, Nov 27 to Nov 30')).toBeOnTheScreen();
    expect(screen.getByText('+₩4B')).toBeOnTheScreen();
    expect(screen.getByText('Estimated')).toBeOnTheScreen();
  });

  test('shows markup in a headline literally', async () => {
    const headline = 'R&amp;D <b>up</b> *now* [x](y) | {{name}} $t(title)';
    const newsItem = {
      code: CODE,
      headline,
      source: 'Wire',
      publishedAt: '2026-11-29T23:00:00.000Z',
      url: 'https://news.example/1',
    };
    await renderStock({}, { documents: { 'news/1': newsItem } });

    // 23:00 UTC is the next day in Seoul.
    expect(
      screen.getByRole('link', { name: `${headline}, Wire · Nov 30, 2026` }),
    ).toBeOnTheScreen();
  });
});
