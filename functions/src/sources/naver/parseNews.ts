import type { NewsItem } from '@yukgak/domain/documents/feeds';
import { isWebUrl } from '@yukgak/domain/links';
import { partition, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { parseJson } from '../http/parseJson';
import { seoulTimeSchema, textSchema } from '../http/wireValues';
import type { Security } from '../marketHistory';

const clustersSchema = z.array(
  z.object({
    items: z.array(
      z.object({
        officeName: textSchema,
        datetime: seoulTimeSchema,
        // `title` may be truncated.
        title: textSchema,
        titleFull: textSchema.nullish(),
        mobileNewsUrl: z.string(),
      }),
    ),
  }),
);

export function parseNews(body: Uint8Array, stock: Pick<Security, 'code' | 'nameKo'>): NewsItem[] {
  const items = parseJson(clustersSchema, body)
    .flatMap((cluster) => cluster.items)
    .map((item) => ({
      code: stock.code,
      headline: item.titleFull || item.title,
      source: item.officeName,
      publishedAt: item.datetime,
      url: item.mobileNewsUrl,
    }))
    .filter((item) => isWebUrl(item.url));
  // Headlines repeat across publishers, and a small company's feed is mostly market round-ups.
  const distinctItems = uniqBy(items, (item) => item.headline);
  return partition(distinctItems, (item) => item.headline.includes(stock.nameKo)).flat();
}
