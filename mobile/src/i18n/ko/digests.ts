import type { digests as english } from '../en/digests';

export const digests: typeof english = {};
