import { listTradingDays } from '@yukgak/domain/calendar';
import type { IsoDate } from '@yukgak/domain/dates';
import type { Region } from '@yukgak/domain/markets';
import { sum } from 'd3-array';

export const WEEKLY_ROTATION_PERIOD = 5;

/** A predicate that selects each code on one of every `period` trading days. */
export function createRotation(
  { region, date }: { region: Region; date: IsoDate },
  period: number,
): (code: string) => boolean {
  const yearToDate = { startDate: `${date.slice(0, 4)}-01-01`, endDate: date };
  const sessionCount = listTradingDays(region, yearToDate).length;
  return (code) =>
    (sum(code, (character) => character.charCodeAt(0)) + sessionCount) % period === 0;
}
