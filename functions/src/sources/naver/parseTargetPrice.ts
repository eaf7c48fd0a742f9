import { z } from 'zod';
import { parseJson } from '../http/parseJson';
import { dateSchema, nullableNumberSchema } from '../http/wireValues';
import type { DatedValue } from '../marketHistory';

const integrationSchema = z.object({
  consensusInfo: z
    .object({ createDate: z.string().nullable(), priceTargetMean: nullableNumberSchema })
    .nullable()
    .transform((consensus): unknown => (consensus?.priceTargetMean ? consensus : null))
    .pipe(z.object({ createDate: dateSchema, priceTargetMean: z.number().positive() }).nullable()),
});

/** The `integration` reply, which has this shape for Korean and US stocks alike. */
export function parseTargetPrice(body: Uint8Array): DatedValue | null {
  const consensus = parseJson(integrationSchema, body).consensusInfo;
  return consensus && { date: consensus.createDate, value: consensus.priceTargetMean };
}
