import { listTradingDays } from '@yukgak/domain/calendar';
import type { Filing } from '@yukgak/domain/documents/feeds';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { summarizeIndustries } from '../scoring/industries';
import { scoreDay } from '../scoring/scoreDay';
import type { MarketHistory } from '../sources/marketHistory';
import { buildDigest } from './buildDigest';
import type { MarketWeek } from './marketWeek';
import { buildStockWeeks, type StockMove } from './stockWeeks';
import { buildWeekMarket, END_DATE, START_DATE, WEEK_OF } from './testing/buildWeekMarket';

function buildWeek(history: MarketHistory, filings: Filing[] = []): MarketWeek {
  const startDay = scoreDay(history, START_DATE, null);
  let endDay = startDay;
  const moves: StockMove[] = [];
  for (const date of listTradingDays('KR', { startDate: WEEK_OF, endDate: END_DATE })) {
    endDay = scoreDay(history, date, endDay);
    moves.push(...endDay.stocks);
  }
  const index = { date: END_DATE, sentiment: null, components: { overheat: {}, sentiment: {} } };
  return {
    weekOf: WEEK_OF,
    endDate: END_DATE,
    stocks: new Map(buildStockWeeks(startDay, endDay, moves).map((stock) => [stock.code, stock])),
    filingsByCode: new Map([['A', filings]]),
    delayedRegions: [],
    korea: {
      startIndex: { ...index, overheat: 40, kospiClose: 5000 },
      endIndex: { ...index, overheat: 34, kospiClose: 4900 },
      industries: summarizeIndustries(endDay, startDay),
      revisionCounts: endDay.revisionCounts,
      flows: { foreign: -4.5e12, institution: 3e11, individual: null, otherCorp: null },
    },
  };
}

function buildFiling(changes: Partial<Filing>): Filing {
  return {
    receiptNo: '1',
    code: 'A',
    region: 'KR',
    corpName: 'Company A',
    corpNameKo: '회사 A',
    title: '분기보고서',
    type: 2,
    date: '2026-11-25',
    url: 'https://filings.example/1',
    isInPool: true,
    isAmendment: false,
    ...changes,
  };
}

function buildUserDigest(week: MarketWeek, watchedCodes: string[]) {
  return buildDigest(week, { uid: 'user', watchedCodes, createdAt: '' }).digest;
}

const WEEK = buildWeek(buildWeekMarket(107));

describe("a watched stock's week", () => {
  const digest = buildUserDigest(WEEK, ['HALTED', 'P000', 'SPLIT', 'A', 'UNKNOWN']);

  it('is an item when the stock was scored at both ends, the largest change first', () => {
    // A: soundness 0 → 100 adds 15. SPLIT: a 1% fall makes it the cheapest, and 50 → 100 adds 10.
    expect(digest.items.map(({ code, from, to }) => `${code} ${from} ${to}`)).toEqual([
      'A 43 58',
      'SPLIT 50 60',
      'P000 50 50',
    ]);
  });

  it('names the part behind the change and its cause, in both languages', () => {
    expect(digest.reportMd).toContain(
      '- Financial soundness 0 → 100 (▲15.00 points) · A new report was filed',
    );
    expect(digest.reportMdKo).toContain('- 재무 건전성 0 → 100 (▲15.00점) · 새 보고서 반영');
  });

  it('does not read a split as a fall in price', () => {
    expect(digest.reportMd).toContain('- Close ₩495, ▼1.0% on the week');
  });

  it('says why a stock has no score', () => {
    expect(digest.reportMd).toContain(
      '### [Company HALTED](yukgak://stock/HALTED)\n\nNot scored: no trades recorded',
    );
  });

  it('names a change of sign in an estimate', () => {
    expect(digest.reportMdKo).toContain('2026년 -20억 → 30억 (흑자전환)');
  });

  it('lists its entry to the top 100', () => {
    expect(digest.reportMd).toContain('- [Company A](yukgak://stock/A) #110 → #2 · watched');
  });

  it('lists its exit from the top 100', () => {
    expect(digest.reportMd).toContain(
      '- [Company HALTED](yukgak://stock/HALTED) #1 → unranked · watched',
    );
  });

  it('lists three filings, those that can move a score first', () => {
    const ownershipFilings = range(4).map((index) =>
      buildFiling({ receiptNo: `6${index}`, type: 6, title: '대량보유', date: END_DATE }),
    );
    const week = {
      ...WEEK,
      filingsByCode: new Map([['A', [...ownershipFilings, buildFiling({})]]]),
    };
    expect(buildUserDigest(week, ['A']).reportMd).toContain(
      [
        '- Filing · Nov 25 · [분기보고서](https://filings.example/1)',
        '- Filing · Nov 27 · [대량보유](https://filings.example/1)',
        '- Filing · Nov 27 · [대량보유](https://filings.example/1)',
        '- 2 more filings this week',
      ].join('\n'),
    );
  });
});

describe('the report', () => {
  it("gives an empty watchlist the market's week and the disclaimer", () => {
    const { reportMd } = buildUserDigest(WEEK, []);
    expect(reportMd).toContain('Star a stock');
    expect(reportMd).not.toContain('## Your stocks');
    expect(reportMd).toContain(
      '- KOSPI 4,900.00, ▼2.0% on the week\n- Overheating 40 → 34 (▼6)\n\n',
    );
    expect(reportMd).toContain('- Foreigners ▼₩4.5T\n- Institutions ▲₩300B\n\n');
    expect(reportMd).toMatch(/Decisions and responsibility are yours\.$/);
  });

  it('details 50 stocks and lists the rest', () => {
    const { reportMd, items } = buildUserDigest(WEEK, [...WEEK.stocks.keys()]);
    expect(items).toHaveLength(109);
    expect(reportMd.match(/^### \[/gm)).toHaveLength(50);
    expect(reportMd).toContain('- [Company P106](yukgak://stock/P106) 50 → 50 (0)');
  });

  it('keeps markup in a name or a title literal', () => {
    const filing = buildFiling({ title: '[정정]\n# a|b', url: 'https://filings.example/a(1)' });
    const { reportMd } = buildUserDigest(
      buildWeek(buildWeekMarket(2, 'R&amp;D <b>*[x](y)'), [filing]),
      ['A'],
    );
    expect(reportMd).toContain(String.raw`### [R\&amp\;D \<b\>\*\[x\]\(y\)](yukgak://stock/A)`);
    expect(reportMd).toContain(String.raw`[\[정정\] \# a\|b](https://filings.example/a%281%29)`);
  });

  it('links no address other than http or https', () => {
    const week = {
      ...WEEK,
      filingsByCode: new Map([['A', [buildFiling({ url: 'javascript:alert(1)' })]]]),
    };
    expect(buildUserDigest(week, ['A']).reportMd).toContain('- Filing · Nov 25 · 분기보고서\n');
  });
});
