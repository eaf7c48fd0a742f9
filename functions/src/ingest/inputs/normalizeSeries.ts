import type { IsoDate } from '@yukgak/domain/dates';
import { sortByDate } from '../../sources/http/wireValues';

/** Oldest first. Of two values with one date, the one later in `facts` wins. */
export function normalizeSeries<TFact extends { date: IsoDate }>(facts: TFact[]): TFact[] {
  return sortByDate([...new Map(facts.map((fact) => [fact.date, fact])).values()]);
}
