import type { filings as english } from '../en/filings';

export const filings: typeof english = {};
