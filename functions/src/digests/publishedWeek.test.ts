import { expect, it } from 'vitest';
import { getLatestCompleteWeek, selectPublishedWeek } from './publishedWeek';

it.each([
  ['a Friday', 'KR', '2026-11-27', '2026-11-23'],
  ['a Thursday', 'KR', '2026-11-26', '2026-11-16'],
  ['the next Monday', 'KR', '2026-11-30', '2026-11-23'],
  ['the Wednesday before Chuseok', 'KR', '2026-09-23', '2026-09-21'],
  ['that Wednesday in the US', 'US', '2026-09-23', '2026-09-14'],
  ['the Wednesday before Thanksgiving', 'US', '2026-11-25', '2026-11-16'],
] as const)('finds the complete week after %s', (_, region, publishedDate, expected) => {
  expect(getLatestCompleteWeek({ region, date: publishedDate })).toBe(expected);
});

it.each([
  ['waits for a region three trading days behind', '2026-11-10', '2026-11-05', '2026-10-26'],
  ['goes ahead of a region four trading days behind', '2026-11-11', '2026-11-05', '2026-11-02'],
  ['does not count holidays as an outage', '2026-09-22', '2026-09-28', '2026-09-14'],
])('%s', (_, koreanDate, usDate, expected) => {
  expect(
    selectPublishedWeek([
      { region: 'KR', date: koreanDate },
      { region: 'US', date: usDate },
    ]),
  ).toBe(expected);
});
