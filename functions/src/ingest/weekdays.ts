import { addDays, getWeekday, listDates, type DateRange, type IsoDate } from '@yukgak/domain/dates';

// Korean holidays can be declared at short notice, so the pipeline visits every weekday and lets the
// exchange's data decide.

function isWeekday(date: IsoDate): boolean {
  return getWeekday(date) % 6 !== 0;
}

export function listWeekdays(range: DateRange): IsoDate[] {
  return listDates(range).filter(isWeekday);
}

export function getNextWeekday(date: IsoDate): IsoDate {
  const nextDate = addDays(date, 1);
  return isWeekday(nextDate) ? nextDate : getNextWeekday(nextDate);
}
