import type { stockDetail as english } from '../en/stockDetail';

export const stockDetail: typeof english = {};
