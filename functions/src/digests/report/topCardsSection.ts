import type { DailyScore } from '@yukgak/domain/documents/scores';
import { getRegion, REGIONS, type Region } from '@yukgak/domain/markets';
import { CARD_COUNT } from '@yukgak/domain/parts';
import { sort } from 'd3-array';
import type { StockWeek } from '../stockWeeks';
import { formatSection } from './markdown';
import type { ReportInput } from './reportInput';
import { REPORT_TEXT } from './reportText';
import { formatRankChange, formatStockList } from './stockLines';

const LISTED_STOCK_COUNT = 8;

function getRank(score: DailyScore | null): number {
  return score?.rank ?? Infinity;
}

function isCard(score: DailyScore | null): boolean {
  return getRank(score) <= CARD_COUNT;
}

/** Every watched stock is listed, ahead of the others. */
function formatMembers(stocks: StockWeek[], { watched, language }: ReportInput): string {
  const watchedMembers = new Set(stocks.filter((stock) => watched.includes(stock)));
  const ordered = sort(
    stocks,
    (stock) => !watchedMembers.has(stock),
    ({ startScore, endScore }) => Math.min(getRank(startScore), getRank(endScore)),
  );
  const limit = Math.max(LISTED_STOCK_COUNT, watchedMembers.size);
  return formatStockList(ordered, { limit, language }, (stock) => {
    const mark = watchedMembers.has(stock) ? ` · ${REPORT_TEXT[language].watched}` : '';
    return formatRankChange(stock, language) + mark;
  });
}

function writeRegion(region: Region, input: ReportInput): string[] {
  const text = REPORT_TEXT[input.language];
  const stocks = [...input.week.stocks.values()].filter(
    ({ market }) => getRegion(market) === region,
  );
  // After a change of method, no stock has a comparable rank from before the week.
  if (!stocks.some(({ startScore }) => startScore)) return [];
  const entered = stocks.filter(
    ({ startScore, endScore }) => !isCard(startScore) && isCard(endScore),
  );
  const left = stocks.filter(({ startScore, endScore }) => isCard(startScore) && !isCard(endScore));
  return [
    formatSection(`### ${text.entered(text.regions[region], entered.length)}`, [
      formatMembers(entered, input),
    ]),
    formatSection(`### ${text.left(text.regions[region], left.length)}`, [
      formatMembers(left, input),
    ]),
  ];
}

/** Covers Korea, and the US for a user who watches a US stock. */
export function writeTopCardsSection(input: ReportInput): string {
  const regions = REGIONS.filter(
    (region) => region === 'KR' || input.watched.some(({ market }) => getRegion(market) === region),
  );
  return formatSection(
    `## ${REPORT_TEXT[input.language].topHeading}`,
    regions.flatMap((region) => writeRegion(region, input)),
  );
}
