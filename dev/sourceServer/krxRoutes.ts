import type { IsoDate } from '@yukgak/domain/dates';
import type { Security } from '@yukgak/functions/sources/marketHistory';
import { Hono } from 'hono';
import {
  isListed,
  isReleasedByExchange,
  SERVER_CREDENTIALS,
  type ServedMarket,
} from './servedMarket';
import { formatDate, parseDate } from './wireFormats';

const KRX_UNAUTHORIZED_BODY = { respMsg: 'Unauthorized API Call', respCode: '401' };

const FLAGGED_SECTIONS = {
  administrativeIssue: '관리종목(소속부없음)',
  investmentCaution: '투자주의환기종목(소속부없음)',
};

function getSection({ market, exchangeFlag }: Security): string {
  if (market === 'KOSPI') return '';
  return exchangeFlag === null ? '중견기업부' : FLAGGED_SECTIONS[exchangeFlag];
}

export function createKrxRoutes(market: ServedMarket): Hono {
  const { securities, indicators } = market.histories.KR;

  function listPriceRows(marketName: string, date: IsoDate): object[] {
    return securities.flatMap(({ security, prices }) => {
      const price = security.market === marketName && prices.find((entry) => entry.date === date);
      if (!price) return [];
      const tradedPrice = String(price.volume === 0 ? 0 : price.close);
      return {
        BAS_DD: formatDate(date),
        ISU_CD: security.code,
        ISU_NM: security.nameKo,
        MKT_NM: marketName,
        SECT_TP_NM: getSection(security),
        TDD_CLSPRC: String(price.close),
        CMPPREVDD_PRC: String(price.close - price.basePrice),
        TDD_OPNPRC: tradedPrice,
        TDD_HGPRC: tradedPrice,
        TDD_LWPRC: tradedPrice,
        ACC_TRDVOL: String(price.volume),
        ACC_TRDVAL: String(price.tradingValue),
        MKTCAP: String(price.marketCap ?? ''),
      };
    });
  }

  function listListingRows(marketName: string, date: IsoDate): object[] {
    return securities
      .filter((stock) => stock.security.market === marketName && isListed(stock, date))
      .map(({ security }) => ({
        ISU_CD: `KR7${security.code}003`,
        ISU_SRT_CD: security.code,
        ISU_ABBRV: security.nameKo,
        ISU_ENG_NM: `${security.name} Co.,Ltd.`,
        MKT_TP_NM: marketName,
        SECUGRP_NM: security.kind === 'fund' ? '부동산투자회사' : '주권',
        SECT_TP_NM: getSection(security),
        KIND_STKCERT_TP_NM: security.kind === 'preferredShare' ? '구형우선주' : '보통주',
      }));
  }

  function listIndexRows(date: IsoDate): object[] {
    return (indicators?.kospi ?? [])
      .filter((quote) => quote.date === date)
      .flatMap((quote) => {
        const totals = {
          BAS_DD: formatDate(date),
          ACC_TRDVAL: String(quote.tradingValue),
          MKTCAP: String(quote.marketCap),
        };
        return [
          { ...totals, IDX_NM: '코스피 (외국주포함)', CLSPRC_IDX: '' },
          { ...totals, IDX_NM: '코스피', CLSPRC_IDX: String(quote.close) },
        ];
      });
  }

  const rowListers: Record<string, (date: IsoDate) => object[]> = {
    'sto/stk_bydd_trd': (date) => listPriceRows('KOSPI', date),
    'sto/ksq_bydd_trd': (date) => listPriceRows('KOSDAQ', date),
    'sto/stk_isu_base_info': (date) => listListingRows('KOSPI', date),
    'sto/ksq_isu_base_info': (date) => listListingRows('KOSDAQ', date),
    'idx/kospi_dd_trd': listIndexRows,
  };

  return new Hono().get('/svc/apis/:path{.+}', (context) => {
    const listRows = rowListers[context.req.param('path')];
    if (listRows === undefined || context.req.header('AUTH_KEY') !== SERVER_CREDENTIALS.krxKey) {
      return context.json(KRX_UNAUTHORIZED_BODY, 401);
    }
    const date = parseDate(context.req.query('basDd'));
    const isAvailable = listIndexRows(date).length > 0 && isReleasedByExchange(market, date);
    return context.json({ OutBlock_1: isAvailable ? listRows(date) : [] });
  });
}
