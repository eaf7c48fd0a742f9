export const compare = {
  title: 'Compare',
  add: 'Add a stock',
  remove: 'Remove {{name}}',
  hint: 'Add another stock to see them side by side.',
  parts: 'Six parts',
  hexagonSummary: 'The six parts of {{names}}, overlaid. The table below lists the values.',
  imputedNote: '* No data, neutral 50',
  mixedRegions: 'Korean and US stocks are ranked separately, so their scores can’t be compared.',
  notFound: 'Not found',
  failed: 'Couldn’t load',
};
