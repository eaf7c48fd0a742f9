import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import type { UsListing, UsPortalProvider } from '../../sources/providers';
import { SourceError } from '../../sources/sourceError';
import { createTestDay } from '../testing/createTestDay';
import { ensureUniverse } from './usUniverse';

function createListing(code: string, marketCap: number): UsListing {
  return { code, portalCode: null, name: null, nameKo: code, marketCap };
}

async function listCandidateCodes(
  ciks: Record<string, number>,
  listings: { NASDAQ: UsListing[]; NYSE: UsListing[] },
  overrides: Partial<UsPortalProvider> = {},
): Promise<string[]> {
  const day = createTestDay({
    sec: { fetchCiks: async () => ciks },
    usPortal: {
      fetchLargestListings: async (exchange) => listings[exchange],
      fetchPopularCodes: async () => [],
      fetchPortalCode: async (code) => `${code}.O`,
      ...overrides,
    },
  });
  return (await ensureUniverse(day)).candidates.map(({ code }) => code);
}

describe('ensureUniverse', () => {
  const CIKS = { ABC: 1, ABCL: 1 };
  const LISTINGS = { NASDAQ: [createListing('ABCL', 5)], NYSE: [createListing('ABC', 900)] };

  it("takes a company's largest listing, on whichever exchange", async () => {
    expect(await listCandidateCodes(CIKS, LISTINGS)).toEqual(['ABC']);
  });

  it('prefers the more popular of two share classes', async () => {
    const fetchPopularCodes = async () => ['ABCL', 'ABC'];
    expect(await listCandidateCodes(CIKS, LISTINGS, { fetchPopularCodes })).toEqual(['ABCL']);
  });

  describe('when code searches fail', () => {
    const CODES = range(50).map((index) => `S${index}`);

    function listWithFailures(failingCodes: string[]): Promise<string[]> {
      return listCandidateCodes(
        Object.fromEntries(CODES.map((code, index) => [code, index])),
        { NASDAQ: CODES.map((code, index) => createListing(code, 100 - index)), NYSE: [] },
        {
          async fetchPortalCode(code) {
            if (failingCodes.includes(code)) throw new SourceError('unavailable', 'HTTP 500');
            return `${code}.O`;
          },
        },
      );
    }

    it('leaves out a single company', async () => {
      expect(await listWithFailures(['S0'])).toEqual(CODES.slice(1));
    });

    it('rejects a list that lacks over 3%', async () => {
      await expect(listWithFailures(['S0', 'S1'])).rejects.toThrow('has 48 rows; expected 50');
    });
  });
});
