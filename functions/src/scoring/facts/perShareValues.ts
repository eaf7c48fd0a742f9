import type { IsoDate } from '@yukgak/domain/dates';
import type { DatedValue, PerShareFigures } from '../../sources/marketHistory';
import { combineSplits, type Split } from '../splitBasis';
import { findPreferred, indexByQuarter, sumFourQuarters } from './quarters';
import type { ScoringDates } from './scoringDates';

/** On the split basis of the scoring date; each `date` is the end of the newest quarter used. */
export interface PerShareValues {
  trailingEps: DatedValue | undefined;
  bps: DatedValue | undefined;
}

function isNewer(figures: PerShareFigures, other: PerShareFigures): boolean {
  return figures.periodEnd === other.periodEnd
    ? figures.publishedDate > other.publishedDate
    : figures.periodEnd > other.periodEnd;
}

function adjustFigure(
  figures: PerShareFigures | undefined,
  field: 'eps' | 'trailingEps' | 'bps',
  splits: Split[],
  date: IsoDate,
): number {
  return figures
    ? (figures[field] ?? NaN) * combineSplits(splits, figures.splitBasisDate, date)
    : NaN;
}

function computeTrailingEps(
  newest: PerShareFigures,
  published: PerShareFigures[],
  splits: Split[],
  date: IsoDate,
): number {
  if (newest.trailingEps !== null) return adjustFigure(newest, 'trailingEps', splits, date);
  const quarters = indexByQuarter(published, newest.periodEnd, 4, isNewer);
  return sumFourQuarters((quarterIndex) =>
    adjustFigure(quarters[quarterIndex], 'eps', splits, date),
  );
}

export function selectPerShareValues(
  allFigures: PerShareFigures[],
  splits: Split[],
  { date, oldestPeriodEnd }: ScoringDates,
): PerShareValues {
  const published = allFigures.filter(({ publishedDate }) => publishedDate <= date);
  const recent = published.filter(({ periodEnd }) => periodEnd >= oldestPeriodEnd);
  const newestEarnings = findPreferred(
    recent.filter(({ eps, trailingEps }) => eps !== null || trailingEps !== null),
    isNewer,
  );
  const newestBook = findPreferred(
    recent.filter(({ bps }) => bps !== null),
    isNewer,
  );
  return {
    trailingEps: newestEarnings && {
      date: newestEarnings.periodEnd,
      value: computeTrailingEps(newestEarnings, published, splits, date),
    },
    bps: newestBook && {
      date: newestBook.periodEnd,
      value: adjustFigure(newestBook, 'bps', splits, date),
    },
  };
}
