import { describe, expect, it } from 'vitest';
import { scoreDay } from '../scoreDay';
import {
  buildBalanceSheet,
  buildIncome,
  buildMarket,
  buildPeers,
  buildPerShareFigures,
  buildPrices,
  buildRevisedEstimates,
  buildStock,
  DATE,
  getScore,
  repeatClose,
  type StockChanges,
} from '../testing/buildMarket';

function withSurprise(actual: number, estimate: number): StockChanges {
  return {
    announcements: [{ periodEnd: '2026-09-30', announcedDate: '2026-11-02', actual, estimate }],
  };
}

/** The newest quarter against a year earlier, among otherwise steady quarters. */
function withProfits(newest: number, yearEarlier: number): StockChanges {
  return {
    incomeStatements: buildIncome({
      operatingProfit: [newest, 100, 100, 100, yearEarlier, 90, 110, 95],
      netIncome: [100, 100, 100, 100],
    }),
  };
}

/** Every peer is covered, with unchanged estimates that it met. */
function explainStock(changes: StockChanges, peerChanges: StockChanges = {}) {
  const covered = { estimates: buildRevisedEstimates(200, 200), ...withSurprise(100, 100) };
  const peers = buildPeers(11, () => ({ ...covered, ...peerChanges }));
  return getScore(
    scoreDay(buildMarket([buildStock('A', { ...covered, ...changes }), ...peers]), DATE, null),
    'A',
  );
}

describe('the summary', () => {
  it('states the strongest fact with its number, in both languages and lengths', () => {
    expect(explainStock(withSurprise(150, 100))).toMatchObject({
      summary:
        'Q3 operating profit beat estimates by 50%. Operating profit was positive in each of the last 8 quarters.',
      summaryKo:
        '3분기 영업이익이 예상치를 50% 웃돌았어요. 최근 8개 분기 내내 영업이익이 흑자였어요.',
      shortSummary: 'Profit beat estimates by 50%',
      shortSummaryKo: '3분기 영업이익 예상치 50% 상회',
      tags: ['earningsBeat', 'steadyProfit'],
    });
  });

  it('ends with the weakest part when it is below 30', () => {
    const score = explainStock({
      estimates: buildRevisedEstimates(200, 246),
      ...withSurprise(50, 100),
    });
    expect(score).toMatchObject({
      summary:
        'Analysts raised their operating profit estimate by 23% in 4 weeks. The weakest part is earnings surprise, at 4.',
      summaryKo:
        '영업이익 추정치가 4주 동안 23% 올랐어요. 어닝 서프라이즈 항목은 4점으로 가장 낮아요.',
    });
  });

  it('gives amounts when the base is too small for a percentage', () => {
    expect(explainStock({ estimates: buildRevisedEstimates(20, 90) }).summary).toContain(
      'estimate from ₩20 to ₩90 in 4 weeks.',
    );
  });

  it('gives amounts for a profit that grew from almost nothing', () => {
    expect(explainStock(withProfits(900, 2)).summary).toContain(
      'Q3 operating profit rose to ₩900 from ₩2 a year ago.',
    );
  });

  it("calls the previous quarter's negative growth a fall", () => {
    const incomeStatements = buildIncome({
      operatingProfit: [100, 100, 100, 100, 100, 100],
      revenue: [1050, 800, 1000, 1000, 1000, 1000],
    });
    expect(explainStock({ incomeStatements }).summary).toContain(
      'Q3 revenue grew 5.0% on the year, after falling 20% the quarter before.',
    );
  });

  it('says when a beat was still a loss', () => {
    expect(explainStock(withSurprise(-50, -200)).summaryKo).toContain(
      '3분기에 적자를 냈지만 예상치를 150 웃돌았어요.',
    );
  });

  it.each([
    ['software', 'The PER of 5.0 is low for its industry.'],
    ['energy', 'The PER of 5.0 is low among the ranked stocks.'],
  ] as const)('names the peers that a %s stock was ranked among', (industryId, expected) => {
    const perShareFigures = buildPerShareFigures([50, 50, 50, 50]);
    expect(explainStock({ industryId, perShareFigures }).summary).toContain(expected);
  });

  it('says so when nothing stands out', () => {
    const unremarkable = withProfits(0, 0);
    expect(explainStock(unremarkable, unremarkable).summary).toBe(
      'No single figure stands out, and consensus scores highest, at 50.',
    );
  });

  it('leads the card of a low score with its warning', () => {
    const score = explainStock({
      estimates: buildRevisedEstimates(200, 100),
      ...withSurprise(90, 100),
    });
    expect(score.shortSummary).toBe('Profit missed estimates by 10%');
  });

  it('keeps an enormous figure off the card', () => {
    const score = explainStock({
      incomeStatements: buildIncome({
        operatingProfit: [100, 100, 100, 100, 100, 90, 110, 95],
        revenue: [1e12],
      }),
    });
    expect(score.shortSummary).toBe('Quarterly acceleration scores 96');
  });
});

describe('a change of sign', () => {
  it.each([
    [-200, 300, 'turnedProfitable', '1년 전 200 적자에서 300 흑자로 전환했어요'],
    [-200, -50, 'lossNarrowed', '50 적자로, 1년 전(200)보다 적자가 축소됐어요'],
    [200, -50, 'turnedLoss', '1년 전 200 흑자에서 50 적자로 전환했어요'],
    [-50, -200, 'lossWidened', '200 적자로, 1년 전(50)보다 적자가 확대됐어요'],
  ])('from %d to %d is named %s, without a percentage', (yearEarlier, newest, tag, wording) => {
    const score = explainStock(withProfits(newest, yearEarlier));
    expect(score.tags).toContain(tag);
    expect(score.summaryKo).toContain(wording);
    expect(score.summary).not.toContain('%');
  });

  it('is named in a revision too', () => {
    expect(explainStock({ estimates: buildRevisedEstimates(-100, 50) }).shortSummaryKo).toBe(
      '영업이익 추정치 흑자전환',
    );
  });
});

describe('tags', () => {
  it('need a revision above 1%, however high its percentile', () => {
    const score = explainStock(
      { estimates: buildRevisedEstimates(200, 202) },
      { estimates: buildRevisedEstimates(200, 100) },
    );
    expect(score.parts.consensus).toBe(96);
    expect(score.tags).not.toContain('estimatesUp');
  });

  it('need a high percentile, however large the revision', () => {
    const score = explainStock(
      { estimates: buildRevisedEstimates(200, 220) },
      { estimates: buildRevisedEstimates(200, 300) },
    );
    expect(score.tags).not.toContain('estimatesUp');
  });

  it('need an estimate for a beat', () => {
    expect(explainStock({ ...withProfits(900, 100), announcements: [] }).tags).not.toContain(
      'earningsBeat',
    );
  });

  it('do not call growth accelerating while revenue falls', () => {
    const incomeStatements = buildIncome({
      operatingProfit: [300, 100, 100, 100, 100, 100],
      revenue: [800, 1000, 1000, 1000, 1000, 1000],
    });
    expect(explainStock({ incomeStatements }).tags).not.toContain('growthAccelerating');
  });

  it('never call the smallest loss a low PER', () => {
    const withEps = (eps: number) => ({
      perShareFigures: buildPerShareFigures([eps, eps, eps, eps]),
    });
    expect(explainStock(withEps(-1), withEps(-50)).tags).not.toContain('lowPer');
  });

  it('keep room for warnings among four', () => {
    const score = explainStock({
      ...withSurprise(150, 100),
      estimates: buildRevisedEstimates(200, 300),
      perShareFigures: buildPerShareFigures([50, 50, 50, 50], { bps: 2000 }),
      balanceSheets: [buildBalanceSheet({ totalEquity: 1000, totalLiabilities: 9000 })],
      prices: buildPrices([...repeatClose(2000), 1000]),
    });
    expect(score.tags).toHaveLength(4);
    expect(score.tags.slice(2).sort()).toEqual(['highDebt', 'highVolatility']);
  });
});
