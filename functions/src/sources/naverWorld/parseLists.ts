import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { parseJson } from '../http/parseJson';
import { nullableNumberSchema, textSchema } from '../http/wireValues';
import { cleanCompanyName } from '../listing/companyNames';
import type { UsListing } from '../providers';
import { usCodeSchema } from '../usCode';

const listingsSchema = z.object({
  stocks: z.array(
    z.object({
      symbolCode: usCodeSchema,
      reutersCode: z.string().nullish(),
      stockName: textSchema.nullish(),
      stockNameEng: textSchema.nullish(),
      stockEndType: z.string(),
      // One obscure row without it must not fail the list; a first page without any does.
      marketValueRaw: nullableNumberSchema.optional(),
    }),
  ),
});

const searchSchema = z.object({
  result: z.object({
    items: z.array(
      z.object({ code: usCodeSchema, nationCode: z.string(), reutersCode: z.string() }),
    ),
  }),
});

const popularSchema = z.object({
  items: z.array(
    z.object({
      price: z.object({ symbolCode: usCodeSchema, stockEndType: z.string().optional() }),
    }),
  ),
});

export function parseListingsPage(body: Uint8Array): { listings: UsListing[]; rowCount: number } {
  const { stocks } = parseJson(listingsSchema, body);
  const listings = stocks.flatMap((stock) => {
    if (stock.stockEndType !== 'stock' || !stock.marketValueRaw) return [];
    return {
      code: stock.symbolCode,
      portalCode: stock.reutersCode ?? null,
      name: stock.stockNameEng ? cleanCompanyName(stock.stockNameEng) : null,
      nameKo: stock.stockName || stock.symbolCode,
      marketCap: stock.marketValueRaw,
    };
  });
  return { listings, rowCount: stocks.length };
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
