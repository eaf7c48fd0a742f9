export const stockDetail = {};
