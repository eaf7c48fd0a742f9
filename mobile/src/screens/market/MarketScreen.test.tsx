import { act, fireEvent, screen } from '@testing-library/react-native';
import { listTradingDays } from '@yukgak/domain/calendar';
import type { Industry, InvestorFlow, MarketIndex } from '@yukgak/domain/documents/market';
import type { Revision } from '@yukgak/domain/documents/scores';
import { INDUSTRY_IDS } from '@yukgak/domain/markets';
import { buildScreenerRow } from '@yukgak/domain/testing/buildScreenerRow';

import { NO_ENTITLEMENT } from '../../services/billing/billingService';
import { buildHomeSnapshot, buildScreener, SCORE_DATE } from '../../testing/documents';
import { TEST_USER } from '../../testing/fakeAuth';
import { PRO_ENTITLEMENT } from '../../testing/fakeBilling';
import { listStockNames, pressButton } from '../../testing/interactions';
import { advanceTime, renderScreen } from '../../testing/renderApp';
import { getColors } from '../../theme/colors';

/** Six trading days that end on the score date. */
const DATES = listTradingDays('KR', { startDate: '2026-11-23', endDate: SCORE_DATE });

function buildCollection(collection: string, entries: object[]): Record<string, object> {
  return Object.fromEntries(entries.map((entry, index) => [`${collection}/${index}`, entry]));
}

function buildMarketIndex(date: string, index: number): MarketIndex {
  return {
    date,
    overheat: 29 + index,
    sentiment: 58,
    components: { overheat: { return20d: 10 + index }, sentiment: {} },
    kospiClose: 3000,
  };
}

/** Averages fall from 60 and changes rise from −4, in the order of `INDUSTRY_IDS`. */
function buildIndustries(overrides: Partial<Industry> = {}): Record<string, object> {
  const industries = INDUSTRY_IDS.map((id, index): Industry => ({
    id,
    name: id,
    nameKo: id,
    date: SCORE_DATE,
    avgScore: 60 - index,
    change4w: index - 4,
    memberCount: 10,
    ...overrides,
  }));
  return buildCollection('industries', industries);
}

function buildFlow(date: string): InvestorFlow {
  return {
    code: 'MARKET',
    date,
    foreign: 3e11,
    institution: -1e11,
    individual: -2e11,
    otherCorp: null,
    isEstimated: false,
  };
}

function buildRevisions(direction: 'up' | 'down', count: number): Revision[] {
  const sign = direction === 'up' ? 1 : -1;
  return Array.from({ length: count }, (_, index) => ({
    code: `${direction}${index + 1}`,
    name: `${direction} ${index + 1}`,
    nameKo: `${direction} ${index + 1}`,
    weekOf: SCORE_DATE,
    date: SCORE_DATE,
    fiscalYearEnd: '2026-12-31',
    est4wAgo: 1e10,
    estNow: 1e10 + sign * (50 - index) * 1e8,
    pctChange: sign * (50 - index),
    direction,
    listRank: index + 1,
  }));
}

const documents = {
  'homeSnapshots/KR': buildHomeSnapshot(),
  'screeners/KR': buildScreener([
    buildScreenerRow({ code: '1', name: 'Alder', total: 90, industryId: 'energy' }),
    buildScreenerRow({ code: '2', name: 'Birch', total: 80 }),
    buildScreenerRow({ code: '3', name: 'Cedar', total: 30, industryId: 'energy' }),
  ]),
  ...buildCollection('marketIndex', DATES.map(buildMarketIndex)),
  ...buildCollection('investorFlow', [
    ...DATES.map(buildFlow),
    { ...buildFlow(SCORE_DATE), code: '1' },
  ]),
  ...buildCollection('revisions', [...buildRevisions('up', 7), ...buildRevisions('down', 6)]),
  ...buildIndustries(),
};

describe('the Market tab', () => {
  it.each([
    [/^Market index/, 'MarketIndex'],
    [/^Industry map/, 'IndustryMap'],
    [/^Who is buying/, 'InvestorFlow'],
    [/^Search by industry/, 'IndustrySearch'],
  ])('opens a summary of %s before its full screen', async (sectionName, screenName) => {
    const app = await renderScreen('Market', { documents });
    await pressButton(sectionName);
    expect(app.navigation.getCurrentRoute()?.name).toBe('Market');

    await pressButton('Open full');
    expect(app.navigation.getCurrentRoute()?.name).toBe(screenName);
  });

  it.each([
    ['Estimate revisions, 30 raised, 50 flat, 20 cut', 'Revisions'],
    ['Filings', 'Filings'],
  ])('leads from %s to its screen', async (cardName, screenName) => {
    const app = await renderScreen('Market', { documents });
    await pressButton(cardName);
    expect(app.navigation.getCurrentRoute()?.name).toBe(screenName);
  });

  it('summarizes the industries in a sentence', async () => {
    await renderScreen('Market', { documents });
    await pressButton(/^Industry map/);
    const summary =
      'The highest average is in Semiconductors. 10 of 15 industries rose over 4 weeks.';
    expect(screen.getByText(summary)).toBeOnTheScreen();
  });

  it('shows net buying in green in the Western colour mode', async () => {
    await renderScreen('Market', {
      documents,
      preferences: { colorMode: 'west', appearance: 'dark' },
    });
    expect(screen.getByText('+₩300B')).toHaveStyle({ color: getColors('dark', 'west').up });
  });

  it('keeps the other sections when one fails', async () => {
    await renderScreen('Market', {
      documents,
      prepare: ({ database }) => database.failRequests('industries'),
    });
    expect(screen.getByRole('button', { name: 'Retry, Industry map' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Who is buying/ })).toBeOnTheScreen();
  });

  it('shows one error when every section fails', async () => {
    await renderScreen('Market', { documents, prepare: ({ database }) => database.failRequests() });
    expect(screen.getAllByText(/^Couldn’t load/)).toHaveLength(1);
  });

  it('shows the saved figures after an offline relaunch', async () => {
    const { storage, persistor } = await renderScreen('Market', { documents });
    await act(() => persistor.flush());
    screen.unmount();

    await renderScreen('Market', {
      storage,
      isOnline: false,
      prepare: ({ database }) => database.failRequests(),
    });
    expect(screen.getByText('Last updated Nov 30')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Market index, Overheating 34 \(Cool\)/ }),
    ).toBeOnTheScreen();
  });
});

describe('the market index', () => {
  it('shows the components of the day selected on the chart', async () => {
    await renderScreen('MarketIndex', { documents });
    expect(screen.getByLabelText('20-day return, 15')).toBeOnTheScreen();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    expect(screen.getByLabelText('20-day return, 14')).toBeOnTheScreen();
  });

  it('marks a missing component instead of showing zero', async () => {
    await renderScreen('MarketIndex', { documents });
    expect(screen.getByLabelText('News sentiment, No data.')).toBeOnTheScreen();
  });
});

describe('the industry map', () => {
  it('orders 15 tiles by their 4-week change on request', async () => {
    await renderScreen('IndustryMap', { documents });
    fireEvent.press(screen.getByRole('radio', { name: 'By change' }));
    const tiles = screen.getAllByTestId('industry-tile');
    expect(tiles).toHaveLength(15);
    expect(tiles[0]).toHaveAccessibleName(
      'Retail, transport, average score 46.0, up 10.0 in 4 weeks',
    );
  });

  it('explains the missing changes in the first four weeks', async () => {
    await renderScreen('IndustryMap', { documents: buildIndustries({ change4w: null }) });
    expect(screen.getByText('Changes appear after 4 weeks of scores.')).toBeOnTheScreen();
  });

  it('opens the stocks of a tile', async () => {
    await renderScreen('IndustryMap', { documents });
    await pressButton(/^Energy/);
    expect(listStockNames()).toEqual(['Alder', 'Cedar']);
  });
});

describe('investor flow', () => {
  it('sums the market’s last five days on request', async () => {
    await renderScreen('InvestorFlow', { documents });
    fireEvent.press(screen.getByRole('radio', { name: '5 days' }));
    expect(screen.getByText('Nov 24 – Nov 30')).toBeOnTheScreen();
    expect(screen.getByRole('image', { name: /^Foreigners bought a net ₩1.5T/ })).toBeOnTheScreen();
  });
});

describe('revisions', () => {
  const countRows = () =>
    ['up', 'down'].map((direction) => screen.getAllByTestId(`revision-${direction}`).length);

  it('shows a guest five of each and what PRO adds', async () => {
    await renderScreen('Revisions', { documents });
    expect(countRows()).toEqual([5, 5]);
    expect(screen.getAllByText('See up to 20 with PRO')).toHaveLength(2);
  });

  it('lengthens the lists as soon as the user subscribes', async () => {
    const app = await renderScreen('Revisions', { documents, user: TEST_USER });
    act(() => app.billing.setEntitlement(PRO_ENTITLEMENT));
    await advanceTime();
    expect(countRows()).toEqual([7, 6]);
  });

  it('cuts the lists when PRO ends, without waiting for the server', async () => {
    const app = await renderScreen('Revisions', {
      documents,
      user: TEST_USER,
      entitlement: PRO_ENTITLEMENT,
    });
    app.database.holdRequests();
    act(() => app.billing.setEntitlement(NO_ENTITLEMENT));
    await advanceTime();
    expect(countRows()).toEqual([5, 5]);
  });

  it('names a change of sign', async () => {
    const [revision] = buildRevisions('up', 1);
    await renderScreen('Revisions', {
      documents: {
        ...documents,
        'revisions/0': { ...revision, est4wAgo: -1e10, estNow: 5e9, pctChange: 150 },
      },
    });
    expect(
      screen.getByRole('button', { name: 'up 1, up 150.0%, from -₩10B to ₩5B, Turned profitable' }),
    ).toBeOnTheScreen();
  });

  it('keeps the counts when the lists fail', async () => {
    await renderScreen('Revisions', {
      documents,
      prepare: ({ database }) => database.failRequests('revisions'),
    });
    expect(screen.getByRole('image', { name: '30 raised, 50 flat, 20 cut' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
