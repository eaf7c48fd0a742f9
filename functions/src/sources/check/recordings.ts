import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { zipSync } from 'fflate';
import { decodeText } from '../http/parseJson';
import type { FinancialReport, FiscalQuarter } from '../openDart/financialReport';
import type { Providers } from '../providers';
import { createReplayProviders } from './createReplayProviders';

export const ALL_DATES = { startDate: '2000-01-01', endDate: '2099-12-31' };

/** A saved response body, and adapters that receive it in answer to every request. */
export interface Recording {
  body: Uint8Array;
  providers: Providers;
}

export async function loadRecording(directory: string, path: string): Promise<Recording> {
  const file = await readFile(join(directory, path));
  // The corp codes are saved without their ZIP container.
  const body = path.includes('CORPCODE') ? zipSync({ 'CORPCODE.xml': file }) : file;
  const status = path.endsWith('_404.xml') ? 404 : 200;
  return { body, providers: createReplayProviders(async () => new Response(body, { status })) };
}

/** Full statements hold no dates, so the caller supplies what the summary accounts would have. */
export function readFullStatements(
  { body, providers }: Recording,
  report: Pick<FinancialReport, 'code' | 'basis' | 'periodEnd' | 'fiscalYearStart'>,
  fiscalQuarter: FiscalQuarter,
): Promise<FinancialReport> {
  const noIncome = { revenue: null, operatingProfit: null, netIncome: null };
  return providers.filings.fetchMissingAmounts({
    ...report,
    fiscalQuarter,
    corpCode: '',
    receiptNo: /"rcept_no":\s*"(\d+)"/.exec(decodeText(body))?.[1] ?? '',
    filedDate: report.periodEnd,
    url: null,
    currency: 'KRW',
    quarter: noIncome,
    yearToDate: noIncome,
    balance: {
      totalAssets: null,
      totalLiabilities: null,
      totalEquity: null,
      currentAssets: null,
      currentLiabilities: null,
    },
  });
}
