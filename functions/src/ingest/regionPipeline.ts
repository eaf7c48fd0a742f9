import type { DateRange, IsoDate } from '@yukgak/domain/dates';
import type { Region } from '@yukgak/domain/markets';
import type { SourceFiling } from '../sources/marketSource';
import type { DayRun, Run } from './run';
import type { StepResult } from './stockStep';

/** The results of the steps that the scores need, or why the day has no prices. */
export type Collection = StepResult[] | 'closed' | 'unreleased';

export type Task = (run: Run) => Promise<void>;

/** What differs between Korea and the US. Times are epoch milliseconds. */
export interface RegionPipeline {
  region: Region;
  /** When the work for `date` can begin. */
  getStartTime(date: IsoDate): number;
  /** When the scores of `date` are late. */
  getDueTime(date: IsoDate): number;
  /** When the sources without history stop describing `date`. */
  getExpiryTime(date: IsoDate): number;
  /** The first load, up to and including `endDate`, of what `collectInputs` does not load itself. */
  loadHistory?(run: Run, endDate: IsoDate): Promise<void>;
  collectInputs(day: DayRun): Promise<Collection>;
  /** The steps of `collectInputs` whose sources have no history. Needs no other input of `day`. */
  collectCurrentOnlyInputs(day: DayRun): Promise<StepResult[]>;
  fetchFilings(run: Run, range: DateRange): Promise<SourceFiling[]>;
  /** By name. They run in order after the scores, the alerts and the filings. */
  followUpTasks: Record<string, Task>;
}
