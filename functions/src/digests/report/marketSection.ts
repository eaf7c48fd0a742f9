import { INVESTOR_TYPES } from '@yukgak/domain/documents/market';
import { formatAmount, formatNumber, formatPercent } from '@yukgak/domain/format';
import { INDUSTRY_NAMES, type Language } from '@yukgak/domain/markets';
import { sort } from 'd3-array';
import type { KoreanWeek } from '../marketWeek';
import { getWeeklyDelta, type StockWeek } from '../stockWeeks';
import { formatList, formatSection, markDirection } from './markdown';
import type { ReportInput } from './reportInput';
import { REPORT_TEXT } from './reportText';
import { formatChange, formatScoreChange, formatStockList } from './stockLines';

const EXTREME_COUNT = 3;

/** The largest rises, then the largest falls. */
function selectExtremes<TItem>(items: TItem[], getChange: (item: TItem) => number): TItem[] {
  const selectLargest = (direction: number): TItem[] =>
    sort(
      items.filter((item) => direction * getChange(item) > 0),
      (item) => -Math.abs(getChange(item)),
    ).slice(0, EXTREME_COUNT);
  return [...selectLargest(1), ...selectLargest(-1)];
}

function listIndexLines({ startIndex, endIndex }: KoreanWeek, language: Language): string[] {
  if (!startIndex || !endIndex) return [];
  const text = REPORT_TEXT[language];
  const close = formatNumber(endIndex.kospiClose, { fractionDigits: 2 });
  const change = markDirection(
    formatPercent(endIndex.kospiClose / startIndex.kospiClose - 1, { isSigned: true }),
  );
  const gaugeLines = (['overheat', 'sentiment'] as const).flatMap((indexId) => {
    const from = startIndex[indexId];
    const to = endIndex[indexId];
    return from === null || to === null ? [] : `${text[indexId]} ${formatChange(from, to)}`;
  });
  return [`${text.kospi} ${close}, ${text.onTheWeek(change)}`, ...gaugeLines];
}

function listFlowLines({ flows }: KoreanWeek, language: Language): string[] {
  return INVESTOR_TYPES.flatMap((investorType) => {
    const amount = flows?.[investorType] ?? null;
    const name = REPORT_TEXT[language].investors[investorType];
    return amount === null
      ? []
      : `${name} ${markDirection(formatAmount(amount, 'KRW', language, { isSigned: true }))}`;
  });
}

function listIndustryLines({ industries }: KoreanWeek, language: Language): string[] {
  return selectExtremes(industries, ({ change4w }) => change4w ?? 0).map(
    ({ id, avgScore, change4w }) => {
      const score = formatNumber(avgScore ?? NaN, { fractionDigits: 1 });
      const change = markDirection(
        formatNumber(change4w ?? NaN, { fractionDigits: 1, isSigned: true }),
      );
      return `${INDUSTRY_NAMES[id][language]} ${score} (${change})`;
    },
  );
}

function formatMovers(stocks: StockWeek[], language: Language): string {
  const rankedStocks = stocks.filter(
    ({ market, startScore, endScore }) => market !== 'US' && startScore?.rank && endScore?.rank,
  );
  const movers = selectExtremes(rankedStocks, (stock) => getWeeklyDelta(stock) ?? 0);
  return formatStockList(movers, { limit: movers.length, language }, (stock) =>
    formatScoreChange(stock, language),
  );
}

export function writeMarketSection({ week: { korea, stocks }, language }: ReportInput): string {
  if (!korea) return '';
  const text = REPORT_TEXT[language];
  return formatSection(`## ${text.marketHeading}`, [
    formatList(listIndexLines(korea, language)),
    formatSection(`### ${text.flowsHeading}`, [formatList(listFlowLines(korea, language))]),
    formatSection(`### ${text.industriesHeading}`, [
      formatList(listIndustryLines(korea, language)),
    ]),
    formatSection(`### ${text.moversHeading}`, [formatMovers([...stocks.values()], language)]),
  ]);
}
