import type { IsoDate } from '@yukgak/domain/dates';
import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { parseJson, validateValue } from '../http/parseJson';
import { monthEndSchema, nullableNumberSchema } from '../http/wireValues';
import type { PerShareFigures } from '../marketHistory';
import { SourceError } from '../sourceError';

const tableSchema = z.object({
  trTitleList: z.array(z.object({ key: z.string(), isConsensus: z.enum(['Y', 'N']) })),
  rowList: z.array(
    z.object({
      title: z.string(),
      columns: z.record(z.string(), z.object({ value: nullableNumberSchema })),
    }),
  ),
});

function readCell(table: z.output<typeof tableSchema>, title: string, key: string): number | null {
  const row = table.rowList.find((candidate) => candidate.title === title);
  if (row === undefined) throw new SourceError('invalidResponse', `rowList has no ${title} row`);
  return row.columns[key]?.value ?? null;
}

export function parsePerShareFigures(body: Uint8Array, date: IsoDate): PerShareFigures[] {
  const table = parseJson(z.object({ financeInfo: tableSchema.nullable() }), body).financeInfo;
  if (table === null) return [];
  return sortBy(table.trTitleList, ['key'])
    .filter((column) => column.isConsensus === 'N')
    .map(({ key }) => ({
      periodEnd: validateValue(monthEndSchema, key),
      publishedDate: date,
      splitBasisDate: date,
      eps: readCell(table, 'EPS', key),
      trailingEps: null,
      bps: readCell(table, 'BPS', key),
    }))
    .filter((figures) => figures.eps !== null || figures.bps !== null);
}
