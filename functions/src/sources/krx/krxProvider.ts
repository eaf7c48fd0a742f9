import type { IsoDate } from '@yukgak/domain/dates';
import type { HttpClient } from '../http/httpClient';
import { formatCompactDate } from '../http/wireValues';
import type { ExchangeProvider, KoreanMarket } from '../providers';
import { parseKospiQuote, parseListings, parsePrices } from './parseKrx';

const PATH_PREFIXES: Record<KoreanMarket, string> = { KOSPI: 'sto/stk', KOSDAQ: 'sto/ksq' };

export function createKrxProvider(client: HttpClient, key: string): ExchangeProvider {
  function fetchDay<TResult>(
    endpoint: string,
    date: IsoDate,
    parseBody: (body: Uint8Array) => TResult,
  ): Promise<TResult> {
    return client.fetchResult({
      endpoint,
      path: `/svc/apis/${endpoint}`,
      searchParams: { basDd: formatCompactDate(date) },
      headers: { AUTH_KEY: key },
      parseBody,
    });
  }

  return {
    fetchListings: (market, date) =>
      fetchDay(`${PATH_PREFIXES[market]}_isu_base_info`, date, (body) =>
        parseListings(body, market),
      ),
    fetchPrices: (market, date) =>
      fetchDay(`${PATH_PREFIXES[market]}_bydd_trd`, date, (body) => parsePrices(body, date)),
    fetchKospiQuote: (date) =>
      fetchDay('idx/kospi_dd_trd', date, (body) => parseKospiQuote(body, date)),
  };
}
