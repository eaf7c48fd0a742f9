import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { decodeJson, parseJson, validateValue } from '../http/parseJson';
import { createRowsSchema, nullableNumberSchema, textSchema } from '../http/wireValues';
import { cleanCompanyName } from '../listing/companyNames';
import type { UsListing } from '../providers';
import { usCodeSchema } from '../usCode';

const listingsSchema = z.object({
  stocks: createRowsSchema(
    z.object({
      symbolCode: usCodeSchema,
      reutersCode: z.string().nullish(),
      stockName: textSchema.nullish(),
      stockNameEng: textSchema.nullish(),
      stockEndType: z.string(),
      // The last pages hold unpriced stocks; a first page without any value fails.
      marketValueRaw: nullableNumberSchema.optional(),
    }),
  ),
});

const unvalidatedListingsSchema = z.object({ stocks: z.array(z.unknown()) });

const searchSchema = z.object({
  result: z.object({
    items: z.array(
      z.object({
        code: usCodeSchema,
        nationCode: z.string().nullable(),
        reutersCode: z.string().nullable(),
      }),
    ),
  }),
});

const popularSchema = z.object({
  items: createRowsSchema(
    z.object({
      price: z.object({ symbolCode: usCodeSchema, stockEndType: z.string().optional() }),
    }),
  ),
});

/** `rowCount` includes the rows that are left out, so it tells whether the page is the last. */
export function parseListingsPage(body: Uint8Array): { listings: UsListing[]; rowCount: number } {
  const json = decodeJson(body);
  const listings = validateValue(listingsSchema, json).stocks.flatMap((stock) => {
    if (stock.stockEndType !== 'stock' || !stock.marketValueRaw) return [];
    return {
      code: stock.symbolCode,
      portalCode: stock.reutersCode ?? null,
      name: stock.stockNameEng ? cleanCompanyName(stock.stockNameEng) : null,
      nameKo: stock.stockName || stock.symbolCode,
      marketCap: stock.marketValueRaw,
    };
  });
  return { listings, rowCount: validateValue(unvalidatedListingsSchema, json).stocks.length };
}

/** The search also returns other tickers and the company's listings in other countries. */
export function parsePortalCode(body: Uint8Array, code: string): string | null {
  const { items } = parseJson(searchSchema, body).result;
  return items.find((item) => item.nationCode === 'USA' && item.code === code)?.reutersCode ?? null;
}

export function parsePopularCodes(body: Uint8Array): string[] {
  const shares = parseJson(popularSchema, body).items.filter(
    (item) => item.price.stockEndType !== 'etf',
  );
  return uniq(shares.map((item) => item.price.symbolCode));
}
