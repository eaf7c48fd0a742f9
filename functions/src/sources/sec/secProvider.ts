import type { HttpClient } from '../http/httpClient';
import type { SecProvider } from '../providers';
import { parseCompanyFacts } from './parseCompanyFacts';
import { parseCiks, parseCompany } from './parseSubmissions';

/** An unknown CIK, or a filer without XBRL facts. */
const NO_SUCH_KEY = { status: 404, bodyIncludes: 'NoSuchKey', result: null };

function formatCik(cik: number): string {
  return `CIK${String(cik).padStart(10, '0')}`;
}

export function createSecProvider(
  clients: Record<'secFiles' | 'secData', HttpClient>,
  contact: string,
): SecProvider {
  const headers = { 'User-Agent': contact };
  return {
    fetchCiks: () =>
      clients.secFiles.fetchResult({
        endpoint: 'company_tickers.json',
        path: '/files/company_tickers.json',
        headers,
        parseBody: parseCiks,
      }),
    fetchCompany: (stock, range) =>
      clients.secData.fetchResult({
        endpoint: `submissions/${formatCik(stock.cik)}`,
        path: `/submissions/${formatCik(stock.cik)}.json`,
        headers,
        parseBody: (body) => parseCompany(body, stock, range),
        noData: NO_SUCH_KEY,
      }),
    fetchStatements: (cik, startDate) =>
      clients.secData.fetchResult({
        endpoint: `companyfacts/${formatCik(cik)}`,
        path: `/api/xbrl/companyfacts/${formatCik(cik)}.json`,
        headers,
        parseBody: (body) => parseCompanyFacts(body, cik, startDate),
        noData: NO_SUCH_KEY,
      }),
  };
}
