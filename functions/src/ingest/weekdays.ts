import { isWeekend } from '@yukgak/domain/calendar';
import { addDays, listDates, type DateRange, type IsoDate } from '@yukgak/domain/dates';

// Korean holidays can be declared at short notice, so the pipeline visits every weekday and lets the
// exchange's data decide.

export function listWeekdays(range: DateRange): IsoDate[] {
  return listDates(range).filter((date) => !isWeekend(date));
}

export function getNextWeekday(date: IsoDate): IsoDate {
  const nextDate = addDays(date, 1);
  return isWeekend(nextDate) ? getNextWeekday(nextDate) : nextDate;
}
