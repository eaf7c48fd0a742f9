import { addDays, type IsoDate } from '@yukgak/domain/dates';
import { sortBy, uniq, uniqBy } from 'es-toolkit';
import { US_EXCHANGES, type UsListing, type UsStock } from '../../sources/providers';
import { ensureInput } from '../inputs/inputStore';
import { fetchOptionalInput, type DayRun } from '../run';
import { assertRowCount } from '../validation';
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
  /** Of every stock on the two exchanges. */
  listingCount: number;
  /** Null when the ranking was unavailable; scoring then uses trading value. */
  popularCodes: string[] | null;
}

async function fetchUniverse(day: DayRun): Promise<UsUniverse> {
  const { providers, inputs, date } = day;
  const { usPortal, sec } = providers;
  const previous = (await inputs.readLatest('usUniverse', addDays(date, -1)))?.value;
  const [ciks, ...listingsByExchange] = await Promise.all([
    sec.fetchCiks(),
    ...US_EXCHANGES.map((exchange) => usPortal.fetchLargestListings(exchange, MAX_LISTING_COUNT)),
  ]);
  const listings = listingsByExchange.flat();
  assertRowCount('The US listing', listings.length, previous?.listingCount ?? 1);
  const ranking = day.isCurrent
    ? await fetchOptionalInput(day, 'popularity', usPortal.fetchPopularCodes)
    : null;

  // A company keeps its share class from day to day; a new one takes its most popular class.
  const previousCandidates = new Map(previous?.candidates.map((stock) => [stock.code, stock]));
  const registrants = listings.flatMap((listing) => {
    const cik = ciks[listing.code] ?? previousCandidates.get(listing.code)?.cik;
    return cik === undefined ? [] : { ...listing, cik };
  });
  const companies = uniqBy(
    sortBy(registrants, [
      ({ code }) => !previousCandidates.has(code),
      ({ code }) => !ranking?.includes(code),
    ]),
    ({ cik }) => cik,
  ).sort((left, right) => right.marketCap - left.marketCap);
  const popularCompanies = (ranking ?? []).flatMap(
    (code) => companies.find(({ cik }) => cik === ciks[code]) ?? [],
  );

  // A stock that left the list would be published as delisted, so it stays while it is listed.
  const selectedCompanies = companies.filter(
    (company, index) =>
      index < LARGEST_CANDIDATE_COUNT ||
      popularCompanies.includes(company) ||
      previousCandidates.has(company.code),
  );

  const marketCapDate = getLastClosedSession(day.clock());
  const candidates: UsCandidate[] = [];
  for (const company of selectedCompanies) {
    const portalCode =
      company.portalCode ??
      previousCandidates.get(company.code)?.portalCode ??
      (await usPortal.fetchPortalCode(company.code));
    if (portalCode) candidates.push({ ...company, portalCode, marketCapDate });
  }
  assertRowCount('The list of US candidates', candidates.length, previousCandidates.size || 1);
  return {
    candidates,
    listingCount: listings.length,
    popularCodes: ranking?.length ? uniq(popularCompanies).map(({ code }) => code) : null,
  };
}

export function ensureUniverse(day: DayRun): Promise<UsUniverse> {
  return ensureInput(day, 'usUniverse', () => fetchUniverse(day));
}
