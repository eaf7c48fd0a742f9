import { CHANGE_CAUSE_NAMES } from '@yukgak/domain/changeCauseNames';
import { FILING_TYPES, type Filing, type FilingType } from '@yukgak/domain/documents/feeds';
import { formatDate, formatNumber, formatPercent, formatPrice } from '@yukgak/domain/format';
import { getRegion, type Language } from '@yukgak/domain/markets';
import { PART_NAMES } from '@yukgak/domain/partNames';
import { ascending, descending } from 'd3-array';
import type { PartChange, StockWeek } from '../stockWeeks';
import {
  escapeMarkdown,
  formatList,
  formatSection,
  formatStockLink,
  formatWebLink,
  joinBlocks,
  markDirection,
} from './markdown';
import type { ReportInput } from './reportInput';
import { REPORT_TEXT } from './reportText';
import { formatRankChange, formatScoreChange, formatStockList } from './stockLines';

// The limits keep a digest of any watchlist well within the size of one document.
const DETAILED_STOCK_COUNT = 50;
const LISTED_STOCK_COUNT = 500;
const PART_COUNT = 3;
const FILING_COUNT = 3;
const MAXIMUM_TITLE_LENGTH = 120;

/** The filings that can move a score come first. */
const FILING_PRIORITY: FilingType[] = [
  FILING_TYPES.earnings,
  FILING_TYPES.periodicReport,
  FILING_TYPES.risk,
  FILING_TYPES.contract,
  FILING_TYPES.investment,
  FILING_TYPES.financing,
  FILING_TYPES.shareholderReturn,
  FILING_TYPES.ownership,
  FILING_TYPES.other,
];

function formatScoreLine(stock: StockWeek, language: Language): string {
  const change = formatScoreChange(stock, language);
  if (!stock.endScore) return change;
  const wasEverRanked = Boolean(stock.startScore?.rank ?? stock.endScore.rank);
  const rankChange = wasEverRanked ? ` · ${formatRankChange(stock, language)}` : '';
  return `**${REPORT_TEXT[language].score}** ${change}${rankChange}`;
}

function formatPartChange(
  { part, from, to, hundredths, cause }: PartChange,
  language: Language,
): string {
  const points = REPORT_TEXT[language].points(
    markDirection(formatNumber(hundredths / 100, { fractionDigits: 2, isSigned: true })),
  );
  const reason = cause ? ` · ${CHANGE_CAUSE_NAMES[cause][language]}` : '';
  return `${PART_NAMES[part][language]} ${from} → ${to} (${points})${reason}`;
}

function listPriceLines({ close, priceChange, market }: StockWeek, language: Language): string[] {
  if (close === null || priceChange === null) return [];
  const text = REPORT_TEXT[language];
  const price = text.close(formatPrice(close, getRegion(market), language));
  return [
    `${price}, ${text.onTheWeek(markDirection(formatPercent(priceChange, { isSigned: true })))}`,
  ];
}

function listFilingLines(filings: Filing[], language: Language): string[] {
  const text = REPORT_TEXT[language];
  const lines = filings
    .toSorted(
      (filing, other) =>
        FILING_PRIORITY.indexOf(filing.type) - FILING_PRIORITY.indexOf(other.type) ||
        descending(filing.date, other.date) ||
        ascending(filing.receiptNo, other.receiptNo),
    )
    .slice(0, FILING_COUNT)
    .map(({ date, title, url }) => {
      const shownTitle =
        title.length > MAXIMUM_TITLE_LENGTH ? `${title.slice(0, MAXIMUM_TITLE_LENGTH)}…` : title;
      return `${text.filing} · ${formatDate(date, language)} · ${formatWebLink(shownTitle, url)}`;
    });
  const otherCount = filings.length - lines.length;
  return otherCount > 0 ? [...lines, text.moreFilings(otherCount)] : lines;
}

function writeStock(stock: StockWeek, { week, language }: ReportInput): string {
  const summary = language === 'ko' ? stock.endScore?.summaryKo : stock.endScore?.summary;
  return joinBlocks([
    `### ${formatStockLink(stock, language)}`,
    formatScoreLine(stock, language),
    escapeMarkdown(summary ?? ''),
    formatList([
      ...stock.partChanges.slice(0, PART_COUNT).map((change) => formatPartChange(change, language)),
      ...listPriceLines(stock, language),
      ...listFilingLines(week.filingsByCode.get(stock.code) ?? [], language),
    ]),
  ]);
}

export function writeWatchlistSection(input: ReportInput): string {
  const { watched, language } = input;
  const text = REPORT_TEXT[language];
  const otherStocks = formatStockList(
    watched.slice(DETAILED_STOCK_COUNT),
    { limit: LISTED_STOCK_COUNT, language },
    (stock) => formatScoreChange(stock, language),
  );
  return formatSection(`## ${text.watchlistHeading}`, [
    ...watched.slice(0, DETAILED_STOCK_COUNT).map((stock) => writeStock(stock, input)),
    formatSection(`### ${text.otherStocksHeading}`, [otherStocks]),
  ]);
}
