import type { watchlist as english } from '../en/watchlist';

export const watchlist: typeof english = {};
