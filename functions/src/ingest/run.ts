import type { IsoDate } from '@yukgak/domain/dates';
import type { Region } from '@yukgak/domain/markets';
import { millisecondsInHour } from 'date-fns/constants';
import type { Firestore } from 'firebase-admin/firestore';
import type { Clock, PushSender } from '../dependencies';
import type { Providers } from '../sources/providers';
import { SourceError } from '../sources/sourceError';
import type { DroppedRowsListener } from '../sources/sourceSettings';
import type { Lease } from './lease';
import type { InputStore } from './inputs/inputStore';
import { ValidationError } from './validation';

export type Logger = Record<'info' | 'warn' | 'error', (message: string, fields: object) => void>;

export interface PipelineDependencies {
  firestore: Firestore;
  clock: Clock;
  logger: Logger;
  pushSender: PushSender | null;
  /** Called in each invocation, because secrets cannot be read while functions are being deployed. */
  createProviders: (onDroppedRows: DroppedRowsListener) => Providers;
  /** Without it, a day is published only with a full pool. */
  minimumPoolSize?: number;
}

/** One invocation of one region's pipeline. */
export interface Run extends Omit<PipelineDependencies, 'createProviders'> {
  region: Region;
  providers: Providers;
  inputs: InputStore;
  lease: Lease;
  /** Epoch milliseconds after which no new work starts. */
  deadline: number;
}

/** A run's work on one trading date. */
export interface DayRun extends Run {
  date: IsoDate;
  /** False on a missed day: sources without history now describe a later date. */
  isCurrent: boolean;
}

/** Ends an invocation that is out of time. Its progress is stored, so the next one resumes. */
export class DeadlineError extends Error {
  override readonly name = 'DeadlineError';
}

export function assertBeforeDeadline({ clock, deadline }: Pick<Run, 'clock' | 'deadline'>): void {
  if (clock() >= deadline) throw new DeadlineError('The invocation reached its deadline');
}

export function isInCurrentHour({ clock }: Run, time = 0): boolean {
  return Math.floor(time / millisecondsInHour) === Math.floor(clock() / millisecondsInHour);
}

/** Resolves to null, with a warning, when a source that the scores can do without fails. */
export async function fetchOptionalInput<TResult>(
  { logger, region }: Run,
  inputName: string,
  fetchInput: () => Promise<TResult>,
): Promise<TResult | null> {
  try {
    return await fetchInput();
  } catch (error) {
    if (!(error instanceof SourceError || error instanceof ValidationError)) throw error;
    logger.warn('Optional input unavailable', { region, inputName, cause: error.message });
    return null;
  }
}
