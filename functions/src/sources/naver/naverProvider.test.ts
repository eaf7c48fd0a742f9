import { describe, expect, test } from 'vitest';
import { createReplayProviders } from '../check/createReplayProviders';

const STOCK = { code: '100010', nameKo: '가나전자' };
const DATE = '2026-11-30';

function createProvider(body: unknown) {
  return createReplayProviders(async () => Response.json(body)).portal;
}

describe('fetchNews', () => {
  async function fetchHeadlines(...overrides: object[]) {
    const item = {
      officeName: '예시일보',
      datetime: '202611300900',
      title: '제목',
      mobileNewsUrl: 'https://news.example.com/1',
    };
    const body = [{ items: overrides.map((override) => ({ ...item, ...override })) }];
    return (await createProvider(body).fetchNews(STOCK)).map(({ headline }) => headline);
  }

  test('prefers the full title and decodes it once', async () => {
    expect(await fetchHeadlines({ titleFull: 'R&amp;D &amp;lt; <b>' })).toEqual(['R&D &lt; <b>']);
  });

  test('drops an article whose link is not http or https', async () => {
    expect(await fetchHeadlines({ mobileNewsUrl: 'javascript:alert(1)' })).toEqual([]);
  });

  test('puts the articles that name the company first, once each', async () => {
    const titles = ['코스피 상승', '가나전자 증설', '가나전자 증설'].map((title) => ({ title }));
    expect(await fetchHeadlines(...titles)).toEqual(['가나전자 증설', '코스피 상승']);
  });
});

describe('fetchPerShareFigures', () => {
  const trTitleList = [
    { key: '202612', isConsensus: 'Y' },
    { key: '202609', isConsensus: 'N' },
    { key: '202606', isConsensus: 'N' },
  ];
  const createRow = (title: string, value: string) => ({
    title,
    columns: { 202612: { value: '999' }, 202606: { value }, 202609: { value: '-' } },
  });

  test('leaves out the estimate column and a quarter without figures', async () => {
    const financeInfo = {
      trTitleList,
      rowList: [createRow('BPS', '12,000'), createRow('EPS', '-150')],
    };
    expect(await createProvider({ financeInfo }).fetchPerShareFigures(STOCK.code, DATE)).toEqual([
      {
        periodEnd: '2026-06-30',
        publishedDate: DATE,
        splitBasisDate: DATE,
        eps: -150,
        trailingEps: null,
        bps: 12_000,
      },
    ]);
  });

  test('fails when the EPS row has another title', async () => {
    const financeInfo = {
      trTitleList,
      rowList: [createRow('BPS', '1'), createRow('주당순이익', '1')],
    };
    await expect(
      createProvider({ financeInfo }).fetchPerShareFigures(STOCK.code, DATE),
    ).rejects.toThrow('rowList has no EPS row');
  });
});

test('a consensus without a target price is no data', async () => {
  const consensusInfo = { createDate: null, priceTargetMean: '-' };
  expect(await createProvider({ consensusInfo }).fetchTargetPrice(STOCK.code)).toBeNull();
});

test("a stock's flow uses the official close, and the fourth type is the residual", async () => {
  const krx = {
    foreignNetVolume: '10',
    organizationNetVolume: '-3',
    individualNetVolume: '-5',
    closingPrice: '1100',
    regularMarketClosingPrice: '1000',
  };
  expect(
    await createProvider({ items: [{ localTradedAt: DATE, krx }] }).fetchStockFlows(STOCK.code, 1),
  ).toEqual([
    {
      code: STOCK.code,
      date: DATE,
      foreign: 10_000,
      institution: -3000,
      individual: -5000,
      otherCorp: -2000,
      isEstimated: true,
    },
  ]);
});

test("the market's flow sums an investor type's codes, and is unknown when one is missing", async () => {
  const netAmounts = Object.entries({ 9001: '5', 9000: '-20', 1000: '7' }).map(
    ([investorGubun, diffValue]) => ({ investorGubun, diffValue }),
  );
  const provider = createProvider({ content: [{ bizdate: '20261130', netAmounts }] });
  expect(await provider.fetchMarketFlows(DATE, 5)).toMatchObject([
    { foreign: -15, institution: null },
  ]);
});

test('an unknown industry group is reported, not guessed', async () => {
  const groups = [
    { no: 25, name: '기타' },
    { no: 900, name: '우주여행' },
  ];
  expect(await createProvider({ groups }).fetchIndustryGroups()).toEqual([
    { groupNumber: 900, name: '우주여행', classification: null },
  ]);
});
