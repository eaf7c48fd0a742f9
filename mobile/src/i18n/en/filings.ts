export const filings = {};
