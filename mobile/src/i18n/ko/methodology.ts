import type { methodology as english } from '../en/methodology';

export const methodology: typeof english = {};
