import type { IsoDate } from './dates';

export const LINK_PREFIX = 'yukgak://';
export const INBOX_LINK = `${LINK_PREFIX}inbox`;

export function buildStockLink(code: string): string {
  return `${LINK_PREFIX}stock/${encodeURIComponent(code)}`;
}

export function buildReportLink(weekOf: IsoDate): string {
  return `${LINK_PREFIX}report/${weekOf}`;
}
