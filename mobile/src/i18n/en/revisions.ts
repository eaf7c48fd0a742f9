export const revisions = {
  title: 'Estimate revisions',
  comparison: 'vs 4 weeks ago',
  explanation:
    'Full-year operating profit estimates against 4 weeks ago. This shows direction, not level.',
  directions: { up: 'raised', flat: 'flat', down: 'cut' },
  countsSummary: '{{up}} raised, {{flat}} flat, {{down}} cut',
  lists: { up: 'Raised most', down: 'Cut most' },
  empty: {
    up: 'No ranked stock had its estimates raised.',
    down: 'No ranked stock had its estimates cut.',
  },
  errorTitle: 'Couldn’t load the revisions',
  estimateChange: 'from {{earlier}} to {{later}}',
  locked: 'See up to {{listLength}} with PRO',
};
