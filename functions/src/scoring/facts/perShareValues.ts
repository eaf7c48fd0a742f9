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

export function selectPerShareValues(
  allFigures: PerShareFigures[],
  splits: Split[],
  dates: ScoringDates,
): PerShareValues {
  const published = allFigures.filter(({ publishedDate }) => publishedDate <= dates.date);
  const recent = published.filter(({ periodEnd }) => periodEnd >= dates.oldestPeriodEnd);

  function adjustValue(
    figures: PerShareFigures | undefined,
    field: 'eps' | 'trailingEps' | 'bps',
  ): number {
    if (!figures) return NaN;
    return (figures[field] ?? NaN) * combineSplits(splits, figures.splitBasisDate, dates.date);
  }

  function getTrailingEps(newest: PerShareFigures): number {
    if (newest.trailingEps !== null) return adjustValue(newest, 'trailingEps');
    const quarters = indexByQuarter(published, newest.periodEnd, 4, isNewer);
    return sumFourQuarters((quarterIndex) => adjustValue(quarters[quarterIndex], 'eps'));
  }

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
      value: getTrailingEps(newestEarnings),
    },
    bps: newestBook && { date: newestBook.periodEnd, value: adjustValue(newestBook, 'bps') },
  };
}
