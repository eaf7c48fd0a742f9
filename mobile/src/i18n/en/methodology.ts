export const methodology = {};
