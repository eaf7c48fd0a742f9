import { expect, it } from 'vitest';
import { classifyGicsIndustry } from './gicsIndustries';
import { readUsMarket } from './readUsMarket';
import { writeCsvDirectory } from './testing/writeCsvDirectory';

const FILES = {
  'us_listing.csv': `ticker,name,name_korean,sector,sub_industry,cik
    BRK.B,Sample HOLD Inc. (Class B),,Financials,Multi-Sector Holdings,1
    BRK.A,Sample HOLD Inc. (Class A),,Financials,Multi-Sector Holdings,1`,
  'us_prices_daily.csv': `date,ticker,close,volume
    2026-11-03,BRK.B,11.5,200
    2026-11-02,BRK.B,10,100`,
  'us_earnings_quarterly.csv': `ticker,period_end,revenue,operating_profit,net_income,eps
    BRK.B,2026-04-03,900,,90,0.9
    BRK.B,2026-07-26,1000,,100,1.0`,
  'us_financials_quarterly.csv': `ticker,quarter,total_assets,total_liabilities,total_equity,current_assets,current_liabilities
    BRK.B,2026Q1,4,2,2,,
    BRK.B,2026Q3,5,2,3,,`,
  'us_target_prices_weekly.csv': 'snapshot_date,ticker,target_price',
};

const readSecurities = () => readUsMarket(writeCsvDirectory(FILES)).securities;

it('keeps one share class of a company, with the dot in its ticker', () => {
  expect(readSecurities().map(({ security }) => security)).toMatchObject([
    { code: 'BRK.B', name: 'Sample HOLD', nameKo: 'Sample HOLD', market: 'US' },
  ]);
});

it('uses the previous close as the reference price', () => {
  expect(readSecurities()[0]?.prices[1]).toMatchObject({ basePrice: 10, tradingValue: 2_300 });
});

it("dates a balance sheet by the fiscal quarter's own end", () => {
  expect(readSecurities()[0]?.balanceSheets).toMatchObject([
    { periodEnd: '2026-04-03', totalAssets: 4e6 },
    { periodEnd: '2026-07-26', totalAssets: 5e6 },
  ]);
});

it('drops an EPS that is on the share count of before a split', () => {
  const earnings = `ticker,period_end,revenue,operating_profit,net_income,eps
    BRK.B,2025-09-30,900,,300,3.1
    BRK.B,2025-12-31,900,,200,160
    BRK.B,2026-03-31,900,,10,-0.1
    BRK.B,2026-06-30,900,,250,2.5`;
  const directory = writeCsvDirectory({ ...FILES, 'us_earnings_quarterly.csv': earnings });
  const [{ perShareFigures }] = readUsMarket(directory).securities;
  expect(perShareFigures.map(({ eps }) => eps)).toEqual([3.1, null, -0.1, 2.5]);
});

it.each([
  ['Information Technology', 'Semiconductors', 'semiconductors', false],
  ['Information Technology', 'Technology Distributors', 'itHardware', false],
  ['Real Estate', 'Retail REITs', 'construction', false],
  ['Consumer Discretionary', 'Automotive Retail', 'services', false],
  ['Financials', 'Regional Banks', 'finance', true],
  ['Financials', 'Transaction & Payment Processing Services', 'finance', false],
  ['Unknown', '', null, false],
])('maps %s / %s to %s', (sector, subIndustry, industryId, isFinancial) => {
  expect(classifyGicsIndustry(sector, subIndustry)).toEqual({ industryId, isFinancial });
});
