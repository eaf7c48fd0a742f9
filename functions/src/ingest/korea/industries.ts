import { countDaysBetween, type IsoDate } from '@yukgak/domain/dates';
import { fetchEach } from '../fetchEach';
import type { Inputs } from '../inputs/inputStore';
import { assertBeforeDeadline, fetchOptionalInput, type Run } from '../run';
import { assertRowCount, ValidationError } from '../validation';

const MAX_AGE_DAY_COUNT = 7;

type Industries = Inputs['industries'];

async function fetchIndustries(run: Run): Promise<Industries> {
  const { portal } = run.providers;
  const groups = await portal.fetchIndustryGroups();
  const { results, errors } = await fetchEach(run, groups, async (group) => {
    const { groupNumber, name, classification } = group;
    if (!classification) {
      run.logger.warn('Unknown industry group', { groupNumber, name });
      return [];
    }
    const codes = await portal.fetchIndustryMembers(groupNumber);
    return codes.map((code) => [code, classification] as const);
  });
  if (errors[0]) throw errors[0];
  assertBeforeDeadline(run);
  if (results.flat().length === 0) throw new ValidationError('The industry groups have no members');
  return Object.fromEntries(results.flat());
}

/** Fetched weekly. After the first load, the stored table stands in when the portal fails. */
export async function ensureIndustries(day: Run & { date: IsoDate }): Promise<Industries> {
  const { inputs, date } = day;
  const stored = await inputs.readLatest('industries', date);
  if (stored && countDaysBetween(stored.date, date) < MAX_AGE_DAY_COUNT) return stored.value;

  async function refreshIndustries(): Promise<Industries> {
    const industries = await fetchIndustries(day);
    const storedCount = Object.keys(stored?.value ?? {}).length;
    assertRowCount('The industry table', Object.keys(industries).length, storedCount);
    await inputs.write('industries', date, industries);
    return industries;
  }
  if (!stored) return refreshIndustries();
  return (await fetchOptionalInput(day, 'industries', refreshIndustries)) ?? stored.value;
}
