import { formatDate } from '@yukgak/domain/format';
import type { Language } from '@yukgak/domain/markets';
import { getWeeklyDelta, type StockWeek } from '../stockWeeks';
import { joinBlocks } from './markdown';
import { writeMarketSection } from './marketSection';
import type { ReportInput } from './reportInput';
import { REPORT_TEXT } from './reportText';
import { writeRevisionSection } from './revisionSection';
import { writeTopCardsSection } from './topCardsSection';
import { writeWatchlistSection } from './watchlistSection';

/** One plain sentence, which opens the report and is the body of its notification. */
export function describeWatchlistWeek(watched: StockWeek[], language: Language): string {
  const text = REPORT_TEXT[language];
  if (watched.length === 0) return text.emptyWatchlist;
  const deltas = watched.flatMap((stock) => getWeeklyDelta(stock) ?? []);
  if (deltas.length === 0) return text.noComparableStock;
  const countWithSign = (sign: number): number =>
    deltas.filter((delta) => Math.sign(delta) === sign).length;
  return text.watchlistWeek({
    up: countWithSign(1),
    down: countWithSign(-1),
    flat: countWithSign(0),
  });
}

/** Markdown of headings, short paragraphs and lists; a table would not fit a phone. */
export function writeReport(input: ReportInput): string {
  const { week, watched, language } = input;
  const text = REPORT_TEXT[language];
  const period = text.period(formatDate(week.weekOf, language), formatDate(week.endDate, language));
  return joinBlocks([
    `${period} ${describeWatchlistWeek(watched, language)}`,
    ...week.delayedRegions.map(
      ({ region, date }) => `> ${text.delay(text.regions[region], formatDate(date, language))}`,
    ),
    writeWatchlistSection(input),
    writeRevisionSection(input),
    writeTopCardsSection(input),
    writeMarketSection(input),
    '---',
    `> ${text.disclaimer}`,
  ]);
}
