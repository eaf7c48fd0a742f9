import { z } from 'zod';

const ARCHIVE_BASE_URL = 'https://www.sec.gov/Archives/edgar/data';

export const accessionNumberSchema = z
  .string()
  .regex(/^\d{10}-\d{2}-\d{6}$/, 'expected an accession number');

/** A 10-Q, a 10-K or an amendment of either. */
export function isPeriodicForm(form: string): boolean {
  return /^10-[QK](\/A)?$/.test(form);
}

/** Without `documentPath`, the filing's index page. */
export function getFilingUrl(cik: number, accessionNumber: string, documentPath = ''): string {
  const segments = (documentPath || `${accessionNumber}-index.htm`)
    .split('/')
    .map(encodeURIComponent);
  return [ARCHIVE_BASE_URL, cik, accessionNumber.replaceAll('-', ''), ...segments].join('/');
}
