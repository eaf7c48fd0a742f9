import type { Language } from '@yukgak/domain/markets';
import type { MarketWeek } from '../marketWeek';
import type { StockWeek } from '../stockWeeks';

export interface ReportInput {
  week: MarketWeek;
  /** The largest change first. */
  watched: StockWeek[];
  language: Language;
}
