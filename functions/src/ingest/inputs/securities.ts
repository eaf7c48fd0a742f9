import { addDays, type IsoDate } from '@yukgak/domain/dates';
import type { Security } from '../../sources/marketHistory';
import type { InputStore } from './inputStore';

/** The securities of the last stored trading day before `date`, and that day. */
export async function readPreviousSecurities({
  inputs,
  date,
}: {
  inputs: InputStore;
  date: IsoDate;
}): Promise<{ previousDate: IsoDate | null; securities: Security[] }> {
  const previous = await inputs.readLatest('securities', addDays(date, -1));
  return { previousDate: previous?.date ?? null, securities: previous?.value ?? [] };
}

export function isListed({ delistedDate }: Security): boolean {
  return delistedDate === null;
}

/** A delisted stock stays among the securities: its past prices count in the market indexes. */
export function findDelistedSecurities(
  previousSecurities: Security[],
  listedCodes: Set<string>,
  date: IsoDate,
): Security[] {
  return previousSecurities
    .filter(({ code }) => !listedCodes.has(code))
    .map((security) => ({ ...security, delistedDate: security.delistedDate ?? date }));
}
