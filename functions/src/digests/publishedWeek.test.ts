import { expect, it } from 'vitest';
import { getLatestCompleteWeek } from './publishedWeek';

it.each([
  ['a Friday', 'KR', '2026-11-27', '2026-11-23'],
  ['a Thursday', 'KR', '2026-11-26', '2026-11-16'],
  ['the next Monday', 'KR', '2026-11-30', '2026-11-23'],
  ['the Wednesday before Chuseok', 'KR', '2026-09-23', '2026-09-21'],
  ['that Wednesday in the US', 'US', '2026-09-23', '2026-09-14'],
  ['the Wednesday before Thanksgiving', 'US', '2026-11-25', '2026-11-16'],
] as const)('finds the complete week after %s', (_, region, publishedDate, expected) => {
  expect(getLatestCompleteWeek(region, publishedDate)).toBe(expected);
});
