import { createHash } from 'node:crypto';
import type { Filing, NewsItem } from '@yukgak/domain/documents/feeds';
import type { InvestorFlow } from '@yukgak/domain/documents/market';
import { decodeScreenerRows, type ScreenerRow } from '@yukgak/domain/documents/screener';
import { isWebUrl } from '@yukgak/domain/links';
import type { Region } from '@yukgak/domain/markets';
import { uniqBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { classifyFilingTitle } from '../filings/classifyFilingTitle';
import { classifySecForm } from '../filings/classifySecForm';
import type { SourceFiling } from '../sources/marketSource';
import { createWrite, writeDocuments, type DocumentWrite } from './documentWrites';

// Each function is idempotent and resolves to the number of documents written.

const URL_HASH_LENGTH = 16;

async function writeFeed(firestore: Firestore, writes: DocumentWrite[]): Promise<number> {
  const uniqueWrites = uniqBy(writes, ({ path }) => path);
  await writeDocuments(firestore, uniqueWrites);
  return uniqueWrites.length;
}

/** The rows of the published screener, by code. */
export async function readListedStocks(
  firestore: Firestore,
  region: Region,
): Promise<Map<string, ScreenerRow>> {
  const screener = await firestore.collection('screeners').doc(region).get();
  const rows = screener.exists ? decodeScreenerRows(screener.get('rows')) : [];
  return new Map(rows.map((row) => [row.code, row]));
}

function createFiling(source: SourceFiling, stock: ScreenerRow, region: Region): Filing {
  const { receiptNo, code, title, date, url, secForm } = source;
  return {
    receiptNo,
    code,
    region,
    corpName: stock.name,
    corpNameKo: stock.nameKo,
    title,
    date,
    url,
    isInPool: stock.isInPool,
    ...(secForm ? classifySecForm(secForm) : classifyFilingTitle(title)),
  };
}

/** Names and pool membership come from the published screener; a code that it lacks is skipped. */
export async function publishFilings(
  firestore: Firestore,
  region: Region,
  filings: SourceFiling[],
): Promise<number> {
  if (filings.length === 0) return 0;
  const stocks = await readListedStocks(firestore, region);
  const writes = filings.flatMap((filing) => {
    const stock = stocks.get(filing.code);
    if (!stock || !isWebUrl(filing.url)) return [];
    return createWrite('filings', filing.receiptNo, createFiling(filing, stock, region));
  });
  return writeFeed(firestore, writes);
}

export async function publishNews(firestore: Firestore, news: NewsItem[]): Promise<number> {
  const writes = news
    .filter(({ url }) => isWebUrl(url))
    .map((item) => {
      const urlHash = createHash('sha256').update(item.url).digest('hex').slice(0, URL_HASH_LENGTH);
      return createWrite('news', `${item.code}_${urlHash}`, item);
    });
  return writeFeed(firestore, writes);
}

export async function publishInvestorFlows(
  firestore: Firestore,
  flows: InvestorFlow[],
): Promise<number> {
  const writes = flows.map((flow) =>
    createWrite('investorFlow', `${flow.code}_${flow.date}`, flow),
  );
  return writeFeed(firestore, writes);
}
