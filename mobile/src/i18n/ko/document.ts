import type { document as english } from '../en/document';

export const document: typeof english = {};
