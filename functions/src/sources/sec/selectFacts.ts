import { countDaysBetween, type IsoDate } from '@yukgak/domain/dates';

/** One XBRL value. Its `fy` and `fp` describe the filing, not the period, so they are never read. */
export interface Fact {
  /** Absent on a balance sheet. */
  start?: IsoDate;
  end: IsoDate;
  val: number;
  accn: string;
  form: string;
  filed: IsoDate;
}

/** In days. A 52- or 53-week year has quarters of 12 to 17 weeks. */
const DURATIONS = {
  quarter: { minimum: 84, maximum: 119 },
  nineMonths: { minimum: 252, maximum: 280 },
  year: { minimum: 364, maximum: 371 },
};

function hasDuration({ start, end }: Fact, duration: keyof typeof DURATIONS): boolean {
  const dayCount = start === undefined ? 0 : countDaysBetween(start, end) + 1;
  return dayCount >= DURATIONS[duration].minimum && dayCount <= DURATIONS[duration].maximum;
}

/** `facts` are those of one concept, in filing order. */
export function selectBalance(facts: Fact[], periodEnd: IsoDate, date: IsoDate): number | null {
  return facts.findLast((fact) => fact.end === periodEnd && fact.filed <= date)?.val ?? null;
}

/** The three months to `periodEnd` as known on `date`. `facts` are those of one concept, in filing order. */
export function selectQuarterAmount(
  facts: Fact[],
  periodEnd: IsoDate,
  date: IsoDate,
): number | null {
  const periodFacts = facts.filter((fact) => fact.end === periodEnd && fact.filed <= date);
  const quarter = periodFacts.findLast((fact) => hasDuration(fact, 'quarter'));
  if (quarter !== undefined) return quarter.val;

  // Twelve months in a 10-Q are a trailing figure, not a fiscal year.
  const year = periodFacts.findLast(
    (fact) => hasDuration(fact, 'year') && fact.form.startsWith('10-K'),
  );
  if (year === undefined) return null;
  // Nine months restated after the annual report are no longer on its basis.
  const nineMonths = facts.findLast(
    (fact) =>
      fact.start === year.start && hasDuration(fact, 'nineMonths') && fact.filed <= year.filed,
  );
  return nineMonths === undefined ? null : year.val - nineMonths.val;
}
