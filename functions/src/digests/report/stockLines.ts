import { formatNumber } from '@yukgak/domain/format';
import type { Language } from '@yukgak/domain/markets';
import type { StockWeek } from '../stockWeeks';
import { formatList, formatStockLink, markDirection } from './markdown';
import { REPORT_TEXT } from './reportText';

/** `72 → 85 (▲13)` */
export function formatChange(from: number, to: number): string {
  return `${from} → ${to} (${markDirection(formatNumber(to - from, { isSigned: true }))})`;
}

export function formatScoreChange(
  { startScore, endScore, unscoredReason }: StockWeek,
  language: Language,
): string {
  const text = REPORT_TEXT[language];
  if (!endScore) return text.unscoredReasons[unscoredReason ?? 'insufficientData'];
  return startScore
    ? formatChange(startScore.total, endScore.total)
    : text.newScore(endScore.total);
}

export function formatRankChange({ startScore, endScore }: StockWeek, language: Language): string {
  const { rank } = REPORT_TEXT[language];
  return `${rank(startScore?.rank ?? null)} → ${rank(endScore?.rank ?? null)}`;
}

/** Up to `limit` lines, then the number of stocks left out. */
export function formatStockList(
  stocks: StockWeek[],
  { limit, language }: { limit: number; language: Language },
  describe: (stock: StockWeek) => string,
): string {
  const lines = stocks
    .slice(0, limit)
    .map((stock) => `${formatStockLink(stock, language)} ${describe(stock)}`);
  const otherCount = stocks.length - lines.length;
  return formatList(otherCount > 0 ? [...lines, REPORT_TEXT[language].more(otherCount)] : lines);
}
