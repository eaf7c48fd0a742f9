import type { IsoDate } from '@yukgak/domain/dates';
import { ascending } from 'd3-array';
import type { DatedValue } from '../marketHistory';

export function sortByDate<TItem extends { date: IsoDate }>(items: TItem[]): TItem[] {
  return items.toSorted((first, second) => ascending(first.date, second.date));
}

export function createTargetPrices(
  rows: { snapshot_date: IsoDate; target_price: number | null }[],
): DatedValue[] {
  return sortByDate(
    rows.flatMap(({ snapshot_date: date, target_price: value }) =>
      value === null ? [] : { date, value },
    ),
  );
}
