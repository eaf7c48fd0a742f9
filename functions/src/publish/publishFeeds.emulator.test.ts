import { FILING_TYPES, type NewsItem } from '@yukgak/domain/documents/feeds';
import { describe, expect, it } from 'vitest';
import type { SourceFiling } from '../sources/marketSource';
import { createTestFirestore } from '../testing/createTestFirestore';
import { publishDay } from './publishDay';
import { publishFilings, publishInvestorFlows, publishNews } from './publishFeeds';
import {
  createTestMarket,
  FIRST_CODE,
  readCollection,
  readDocument,
  SMALL_POOL,
} from './testing/publishedMarket';

const FILING: SourceFiling = {
  receiptNo: '20261127000001',
  code: FIRST_CODE,
  title: '[기재정정]현금ㆍ현물배당결정',
  date: '2026-11-27',
  url: 'https://example.com/filing',
  secForm: null,
};
const NEWS: NewsItem = {
  code: FIRST_CODE,
  headline: 'R&amp;D <b>*up*</b> [x](y) |',
  source: 'Wire',
  publishedAt: '2026-11-27T01:00:00.000Z',
  url: 'https://example.com/news',
};
const OTHER_SCHEME_URLS = [
  'javascript:alert(1)',
  'file:///etc/hosts',
  'intent://scan',
  '//example.com',
];

async function storeFilings(filings: SourceFiling[]) {
  const firestore = createTestFirestore();
  await publishDay(firestore, createTestMarket(10), '2026-11-27', SMALL_POOL);
  await publishFilings(firestore, 'KR', filings);
  return readCollection(firestore, 'filings');
}

async function storeNews(news: NewsItem[]) {
  const firestore = createTestFirestore();
  await publishNews(firestore, news);
  return readCollection(firestore, 'news');
}

describe('publishFilings', () => {
  it('adds the type, the names and the pool membership', async () => {
    expect(await storeFilings([FILING])).toMatchObject([
      {
        region: 'KR',
        corpName: 'Sample 0',
        corpNameKo: '가상0',
        type: FILING_TYPES.shareholderReturn,
        isAmendment: true,
        isInPool: true,
      },
    ]);
  });

  it('classifies a filing that has an SEC form by that form', async () => {
    const filing = { ...FILING, secForm: { form: '8-K', items: ['2.02'] } };
    expect(await storeFilings([filing])).toMatchObject([{ type: FILING_TYPES.earnings }]);
  });

  it('skips a company that is not listed', async () => {
    expect(await storeFilings([{ ...FILING, code: '999990' }])).toEqual([]);
  });

  it('skips links that are not http or https', async () => {
    expect(await storeFilings(OTHER_SCHEME_URLS.map((url) => ({ ...FILING, url })))).toEqual([]);
  });
});

describe('publishNews', () => {
  it('stores the headline as it is, because the source has decoded it', async () => {
    expect(await storeNews([NEWS])).toEqual([{ ...NEWS, schemaVersion: 1 }]);
  });

  it('stores an article once for each stock', async () => {
    expect(await storeNews([NEWS, NEWS, { ...NEWS, code: '000020' }])).toHaveLength(2);
  });

  it('skips links that are not http or https', async () => {
    expect(await storeNews(OTHER_SCHEME_URLS.map((url) => ({ ...NEWS, url })))).toEqual([]);
  });
});

it('stores a flow under its code and date', async () => {
  const firestore = createTestFirestore();
  const amounts = { foreign: 5, institution: -5, individual: 0, otherCorp: null };
  const flow = { code: 'MARKET', date: '2026-11-27', isEstimated: false, ...amounts };
  await publishInvestorFlows(firestore, [flow]);
  expect(await readDocument(firestore, 'investorFlow/MARKET_2026-11-27')).toMatchObject(flow);
});
