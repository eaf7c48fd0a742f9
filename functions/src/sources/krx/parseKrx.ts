import type { IsoDate } from '@yukgak/domain/dates';
import { omit, zip } from 'es-toolkit';
import { z } from 'zod';
import { decodeJson, validateValue } from '../http/parseJson';
import {
  createRowsSchema,
  dateSchema,
  koreanCodeSchema,
  nullableNumberSchema,
  numberSchema,
  textSchema,
} from '../http/wireValues';
import { buildKoreanSecurities } from '../listing/koreanSecurities';
import type { IndexQuote, Security } from '../marketHistory';
import type { ExchangeListing, KoreanMarket, StockPrice } from '../providers';
import { SourceError } from '../sourceError';

const DOMESTIC_SHARE_GROUP = '주권';
const FOREIGN_SHARE_GROUPS = ['외국주권', '주식예탁증권'];
const KOSPI_INDEX_NAME = '코스피';

const errorSchema = z.object({ respCode: z.string(), respMsg: z.string() });

const listingSchema = z.object({
  ISU_SRT_CD: koreanCodeSchema,
  ISU_ABBRV: textSchema,
  ISU_ENG_NM: textSchema,
  SECUGRP_NM: z.string(),
  KIND_STKCERT_TP_NM: z.string(),
  SECT_TP_NM: z.string(),
});
type ListingRow = z.output<typeof listingSchema>;

/** The rows, or null when there are none. */
function parseRows<TRow>(rowSchema: z.ZodType<TRow>, body: Uint8Array): TRow[] | null {
  const json = decodeJson(body);
  const error = errorSchema.safeParse(json).data;
  if (error !== undefined) {
    const detail = `respCode ${error.respCode}, ${error.respMsg}`;
    if (error.respCode === '401') throw new SourceError('accessDenied', detail);
    throw new SourceError(error.respCode === '429' ? 'quotaExceeded' : 'unavailable', detail);
  }
  const rows = validateValue(
    z.object({ OutBlock_1: createRowsSchema(rowSchema) }),
    json,
  ).OutBlock_1;
  return rows.length > 0 ? rows : null;
}

function createDateSchema(date: IsoDate): z.ZodType<IsoDate> {
  return dateSchema.refine((value) => value === date, `expected the requested date ${date}`);
}

function getKind(row: ListingRow): Security['kind'] {
  if (![DOMESTIC_SHARE_GROUP, ...FOREIGN_SHARE_GROUPS].includes(row.SECUGRP_NM)) return 'fund';
  if (row.KIND_STKCERT_TP_NM !== '보통주') return 'preferredShare';
  // The section does not identify a SPAC that is also an administrative issue.
  return row.ISU_ABBRV.includes('스팩') ? 'spac' : 'commonShare';
}

/** The exchange runs many English names together: `SamsungElectronics`, `LGELECTRONICS`. */
function separateWords({ ISU_ENG_NM: name, ISU_ABBRV: nameKo }: ListingRow): string {
  const initials = /^[A-Z]{2,}(?=[가-힣])/.exec(nameKo)?.[0];
  return (initials ? name.replace(new RegExp(`^${initials}(?=[A-Z])`), '$& ') : name)
    .replace(/(?<=[a-z]{3})(?=[A-Z][a-z]{2})/g, ' ')
    .replace(/(?<=[a-z]{3})&(?=[A-Z][a-z])/g, ' & ');
}

export function parseListings(body: Uint8Array, market: KoreanMarket): ExchangeListing[] | null {
  const rows = parseRows(listingSchema, body);
  if (rows === null) return null;
  const securities = buildKoreanSecurities(
    rows.map((row) => ({
      code: row.ISU_SRT_CD,
      nameKo: row.ISU_ABBRV,
      registeredEnglishName: separateWords(row),
      market,
      section: row.SECT_TP_NM,
      industryGroup: null,
    })),
  );
  return zip(securities, rows).map(([security, row]) => ({
    ...omit(security, ['industryId', 'isFinancial', 'delistedDate']),
    // This source states the kind, so the guess from the name is replaced.
    kind: getKind(row),
    isForeignIssuer: FOREIGN_SHARE_GROUPS.includes(row.SECUGRP_NM),
  }));
}

export function parsePrices(body: Uint8Array, date: IsoDate): StockPrice[] | null {
  const rowSchema = z.object({
    BAS_DD: createDateSchema(date),
    ISU_CD: koreanCodeSchema,
    TDD_CLSPRC: nullableNumberSchema,
    CMPPREVDD_PRC: nullableNumberSchema,
    ACC_TRDVOL: nullableNumberSchema,
    ACC_TRDVAL: nullableNumberSchema,
    MKTCAP: nullableNumberSchema,
  });
  const prices = parseRows(rowSchema, body)?.flatMap((row) => {
    const { TDD_CLSPRC: close, CMPPREVDD_PRC: change } = row;
    const { ACC_TRDVOL: volume, ACC_TRDVAL: tradingValue } = row;
    if (!close || change === null || volume === null || tradingValue === null) return [];
    const basePrice = close - change;
    return [
      { code: row.ISU_CD, date, close, basePrice, volume, tradingValue, marketCap: row.MKTCAP },
    ];
  });
  if (prices?.length === 0) throw new SourceError('invalidResponse', 'no row has a price');
  return prices ?? null;
}

export function parseKospiQuote(body: Uint8Array, date: IsoDate): IndexQuote | null {
  const rows = parseRows(z.looseObject({ IDX_NM: z.string() }), body);
  if (rows === null) return null;
  const row = rows.find((candidate) => candidate.IDX_NM === KOSPI_INDEX_NAME);
  if (row === undefined) {
    throw new SourceError('invalidResponse', `no row has IDX_NM ${KOSPI_INDEX_NAME}`);
  }
  const rowSchema = z.object({
    BAS_DD: createDateSchema(date),
    CLSPRC_IDX: numberSchema,
    ACC_TRDVAL: numberSchema,
    MKTCAP: numberSchema,
  });
  const quote = validateValue(rowSchema, row);
  return { date, close: quote.CLSPRC_IDX, tradingValue: quote.ACC_TRDVAL, marketCap: quote.MKTCAP };
}
