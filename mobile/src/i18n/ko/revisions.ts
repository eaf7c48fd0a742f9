import type { revisions as english } from '../en/revisions';

export const revisions: typeof english = {};
