import type { DateRange, IsoDate } from '@yukgak/domain/dates';
import type { Region } from '@yukgak/domain/markets';
import type { Firestore } from 'firebase-admin/firestore';
import type { MarketIndicators, Security } from '../../sources/marketHistory';
import type { IndustryClassification } from '../../sources/listing/industryGroups';
import type { KoreanFiling } from '../../sources/providers';
import { createCompressedStore, type CompressedStore } from '../../storage/compressedStore';
import type { UsUniverse } from '../us/usUniverse';
import type { StockInput, StockInputName } from './stockFacts';

/** What the run for one date stores under each name. */
export interface Inputs extends Record<StockInputName, StockInput> {
  securities: Security[];
  /** Korea. Each day's document holds the whole of every series. */
  indicators: MarketIndicators;
  /** Korea, weekly, by stock code. */
  industries: Record<string, IndustryClassification>;
  /** Korea: the periodic reports and earnings releases since the previous trading day. */
  resultFilings: Pick<KoreanFiling, 'code' | 'corpCode' | 'receiptNo' | 'reportPeriods'>[];
  usUniverse: UsUniverse;
  /** Written last. Once it exists, no run changes the date's inputs. */
  freeze: { time: number };
}

export type InputName = keyof Inputs;

interface DatedInput<TName extends InputName> {
  date: IsoDate;
  value: Inputs[TName];
}

/** `inputs/{region}/{name}/{date}`. The facts for a date are those stored on or before it. */
export interface InputStore {
  read<TName extends InputName>(name: TName, date: IsoDate): Promise<Inputs[TName] | null>;
  write<TName extends InputName>(name: TName, date: IsoDate, value: Inputs[TName]): Promise<void>;
  delete(name: InputName, date: IsoDate): Promise<void>;
  /** Oldest first, like `readRange`. */
  listDates(name: InputName): Promise<IsoDate[]>;
  readRange<TName extends InputName>(name: TName, range: DateRange): Promise<DatedInput<TName>[]>;
  readLatest<TName extends InputName>(
    name: TName,
    endDate: IsoDate,
  ): Promise<DatedInput<TName> | null>;
}

export function createInputStore(firestore: Firestore, region: Region): InputStore {
  const openStore = <TName extends InputName>(name: TName): CompressedStore<Inputs[TName]> =>
    createCompressedStore<Inputs[TName]>(firestore, `inputs/${region}/${name}`);

  function listDates(name: InputName): Promise<IsoDate[]> {
    return openStore(name).listIds();
  }

  async function readDated<TName extends InputName>(
    name: TName,
    date: IsoDate,
  ): Promise<DatedInput<TName>> {
    const value = await openStore(name).read(date);
    if (value === null) throw new Error(`Input ${region}/${name}/${date} is listed but absent`);
    return { date, value };
  }

  return {
    read: (name, date) => openStore(name).read(date),
    write: (name, date, value) => openStore(name).write(date, value),
    delete: (name, date) => openStore(name).delete(date),
    listDates,
    async readRange(name, { startDate, endDate }) {
      const dates = (await listDates(name)).filter((date) => date >= startDate && date <= endDate);
      return Promise.all(dates.map((date) => readDated(name, date)));
    },
    async readLatest(name, endDate) {
      const latestDate = (await listDates(name)).findLast((date) => date <= endDate);
      return latestDate ? readDated(name, latestDate) : null;
    },
  };
}

/** Fetches and stores an input unless it is stored already, which makes the step idempotent. */
export async function ensureInput<TName extends InputName>(
  { inputs, date }: { inputs: InputStore; date: IsoDate },
  name: TName,
  fetchInput: () => Promise<Inputs[TName]>,
): Promise<Inputs[TName]> {
  const stored = await inputs.read(name, date);
  if (stored) return stored;
  const value = await fetchInput();
  await inputs.write(name, date, value);
  return value;
}
