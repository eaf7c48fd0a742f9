import { addDays, type IsoDate } from '@yukgak/domain/dates';
import { sortBy, uniq, uniqBy } from 'es-toolkit';
import { US_EXCHANGES, type UsListing, type UsStock } from '../../sources/providers';
import { fetchEach } from '../fetchEach';
import { ensureInput } from '../inputs/inputStore';
import { assertBeforeDeadline, fetchOptionalInput, type DayRun } from '../run';
import { assertRowCount, ValidationError } from '../validation';
import { getLastClosedSession } from './usSchedule';

/** More than either exchange lists, so that a stock that is absent is delisted. */
const MAX_LISTING_COUNT = 5_000;
/** Leaves 500 companies and a reserve once foreign issuers, which file no 10-Q, are removed. */
const LARGEST_CANDIDATE_COUNT = 750;

/** One share class of a company that is large or popular enough to be scored. */
export interface UsCandidate extends UsStock, Omit<UsListing, 'portalCode'> {
  cik: number;
  marketCapDate: IsoDate;
}

export interface UsUniverse {
  /** Largest first. */
  candidates: UsCandidate[];
  /** Null when the ranking was unavailable; scoring then uses trading value. */
  popularCodes: string[] | null;
}

type Registrant = UsListing & Pick<UsCandidate, 'cik'>;

/**
 * One listing of each company, largest first. A company keeps its share class from day to day; a new
 * one takes its most popular class, or else its largest, since its notes and warrants are listed too.
 */
function selectShareClasses(
  registrants: Registrant[],
  previousCandidates: Map<string, UsCandidate>,
  ranking: string[],
): Registrant[] {
  const preferredFirst = sortBy(registrants, [
    ({ code }) => !previousCandidates.has(code),
    ({ code }) => (ranking.includes(code) ? ranking.indexOf(code) : ranking.length),
    ({ marketCap }) => -marketCap,
  ]);
  return sortBy(
    uniqBy(preferredFirst, ({ cik }) => cik),
    [({ marketCap }) => -marketCap],
  );
}

/** A company whose search fails is left out for the day, unless many do. */
async function buildCandidates(
  day: DayRun,
  companies: Registrant[],
  previousCandidates: Map<string, UsCandidate>,
): Promise<UsCandidate[]> {
  const marketCapDate = getLastClosedSession(day.clock());
  const { results, errors } = await fetchEach(day, companies, async (company) => {
    const portalCode =
      company.portalCode ??
      previousCandidates.get(company.code)?.portalCode ??
      (await day.providers.usPortal.fetchPortalCode(company.code));
    return portalCode ? [{ ...company, portalCode, marketCapDate }] : [];
  });
  assertBeforeDeadline(day);
  if (errors[0]) day.logger.warn('Portal code search failed', { cause: errors[0].message });
  assertRowCount('The list of US portal codes', results.length, companies.length);
  return sortBy(results.flat(), [({ marketCap }) => -marketCap, 'code']);
}

async function fetchUniverse(day: DayRun): Promise<UsUniverse> {
  const { providers, inputs, date } = day;
  const { usPortal, sec } = providers;
  const previous = (await inputs.readLatest('usUniverse', addDays(date, -1)))?.value;
  const previousCandidates = new Map(previous?.candidates.map((stock) => [stock.code, stock]));
  const [ciks, ...listingsByExchange] = await Promise.all([
    sec.fetchCiks(),
    ...US_EXCHANGES.map((exchange) => usPortal.fetchLargestListings(exchange, MAX_LISTING_COUNT)),
  ]);
  const registrants = listingsByExchange.flat().flatMap((listing) => {
    const cik = ciks[listing.code] ?? previousCandidates.get(listing.code)?.cik;
    return cik === undefined ? [] : { ...listing, cik };
  });
  const remainingCount = registrants.filter(({ code }) => previousCandidates.has(code)).length;
  assertRowCount('The US listing of earlier candidates', remainingCount, previousCandidates.size);

  const ranking =
    (day.isCurrent
      ? await fetchOptionalInput(day, 'popularity', usPortal.fetchPopularCodes)
      : null) ?? [];
  const companies = selectShareClasses(registrants, previousCandidates, ranking);
  const popularCompanies = ranking.flatMap(
    (code) => companies.find(({ cik }) => cik === ciks[code]) ?? [],
  );
  // A stock that left the list would be published as delisted, so it stays while it is listed.
  const selectedCompanies = companies.filter(
    (company, index) =>
      index < LARGEST_CANDIDATE_COUNT ||
      popularCompanies.includes(company) ||
      previousCandidates.has(company.code),
  );

  const candidates = await buildCandidates(day, selectedCompanies, previousCandidates);
  if (candidates.length === 0) throw new ValidationError('The list of US candidates is empty');
  return {
    candidates,
    popularCodes: ranking.length > 0 ? uniq(popularCompanies).map(({ code }) => code) : null,
  };
}

export function ensureUniverse(day: DayRun): Promise<UsUniverse> {
  return ensureInput(day, 'usUniverse', () => fetchUniverse(day));
}
