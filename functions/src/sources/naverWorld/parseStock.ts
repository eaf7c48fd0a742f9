import type { IsoDate } from '@yukgak/domain/dates';
import type { NewsItem } from '@yukgak/domain/documents/feeds';
import { groupBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { parseJson, validateValue } from '../http/parseJson';
import {
  monthEndSchema,
  nullableNumberSchema,
  seoulTimeSchema,
  textSchema,
} from '../http/wireValues';
import type { PerShareFigures } from '../marketHistory';

const ARTICLE_BASE_URL = 'https://m.stock.naver.com/investment/news/worldnews';

const figureSchema = z.object({ keyDesc: z.string().optional(), value: nullableNumberSchema });

const basicSchema = z.object({
  stockItemTotalInfos: z
    .array(z.looseObject({ code: z.string() }))
    .transform((entries): unknown =>
      Object.fromEntries(entries.map((entry) => [entry.code, entry])),
    )
    .pipe(z.object({ eps: figureSchema, bps: figureSchema })),
});

const newsSchema = z.array(
  z.object({
    oid: z.string(),
    aid: z.string(),
    tit: textSchema,
    ohnm: textSchema,
    dt: seoulTimeSchema,
  }),
);

/** The portal names only the month of each figure's period, and the two months can differ. */
export function parsePerShareFigures(body: Uint8Array, date: IsoDate): PerShareFigures[] {
  const { eps, bps } = parseJson(basicSchema, body).stockItemTotalInfos;
  const knownFigures = [eps, bps].filter((figure) => figure.value !== null);
  const figuresByPeriod = groupBy(knownFigures, (figure) =>
    validateValue(monthEndSchema, figure.keyDesc),
  );
  return Object.entries(figuresByPeriod).map(([periodEnd, figures]) => ({
    periodEnd,
    publishedDate: date,
    splitBasisDate: date,
    eps: null,
    trailingEps: figures.includes(eps) ? eps.value : null,
    bps: figures.includes(bps) ? bps.value : null,
  }));
}

export function parseNews(body: Uint8Array, code: string): NewsItem[] {
  return uniqBy(parseJson(newsSchema, body), (item) => item.tit).map((item) => ({
    code,
    headline: item.tit,
    source: item.ohnm,
    publishedAt: item.dt,
    url: `${ARTICLE_BASE_URL}/${encodeURIComponent(item.oid)}/${encodeURIComponent(item.aid)}`,
  }));
}
