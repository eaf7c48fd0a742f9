import { once } from 'node:events';
import type { HttpBindings } from '@hono/node-server';
import type { SourceHost } from '@yukgak/functions/sources/sourceSettings';
import type { Context, Next } from 'hono';

export type FaultKind =
  | 'tooManyRequests'
  | 'accessDenied'
  | 'serverError'
  | 'timeout'
  | 'hostDown'
  | 'truncatedBody'
  | 'oversizedBody'
  | 'emptyBody'
  | 'loginPage'
  /** The source's own "try later" error, inside HTTP 200. */
  | 'errorBody'
  | 'changedField'
  /** Every other row of a stock list or price list is missing. */
  | 'halfUniverse';

export interface Fault {
  host: SourceHost;
  kind: FaultKind;
  /** Limits the fault to requests whose path or query holds this text. */
  urlIncludes?: string;
  /** How many attempts fail. Without it, all do, until `clearFaults`. */
  requestCount?: number;
}

const ERROR_BODIES: Partial<Record<SourceHost, object>> = {
  krx: { respCode: '500', respMsg: 'Internal Server Error' },
  openDart: { status: '800', message: '시스템 점검으로 인한 서비스가 중지 중입니다.' },
  ecos: { RESULT: { CODE: 'ERROR-500', MESSAGE: '서버 오류입니다.' } },
};

/** At least one field that an adapter needs from each JSON endpoint. */
const RENAMED_FIELD_PATTERN = new RegExp(
  `"(${[
    'TDD_CLSPRC|ISU_SRT_CD|CLSPRC_IDX',
    'rcept_dt|thstrm_amount',
    'groups|stockEndType|consensusInfo|financeInfo|datetime|diffValue|foreignNetVolume',
    'OP|VAL3|QTR|DATA_VALUE',
    'symbolCode|reutersCode|closePrice|stockItemTotalInfos|tit',
    'cik_str|filingDate|val',
  ].join('|')})":`,
  'g',
);

function removeHalfOfRows(key: string, value: unknown): unknown {
  const isStockList = ['OutBlock_1', 'stocks', 'datas'].includes(key) && Array.isArray(value);
  return isStockList ? value.filter((_row, index) => index % 2 === 1) : value;
}

export async function respondWithFault(
  { host, kind }: Fault,
  maxBodyBytes: number,
  context: Context<{ Bindings: HttpBindings }>,
  next: Next,
): Promise<Response> {
  async function changeBody(change: (text: string) => string): Promise<Response> {
    await next();
    const isJson = context.res.headers.get('Content-Type')?.includes('json');
    if (!isJson && kind !== 'truncatedBody') return context.res;
    return new Response(change(await context.res.text()), { status: context.res.status });
  }

  switch (kind) {
    case 'tooManyRequests':
      return context.text('Too Many Requests', 429);
    case 'accessDenied':
      return context.text('Forbidden', 403);
    case 'serverError':
      return context.text('Internal Server Error', 500);
    case 'timeout':
      await once(context.env.outgoing, 'close');
      return context.body(null);
    case 'hostDown':
      context.env.incoming.socket.destroy();
      return context.body(null);
    case 'truncatedBody':
      return changeBody((text) => text.slice(0, Math.floor(text.length / 2)));
    case 'oversizedBody':
      return context.text(' '.repeat(maxBodyBytes + 1));
    case 'emptyBody':
      return context.text('');
    case 'loginPage':
      return context.html('<html><body><form action="/login">로그인</form></body></html>');
    case 'errorBody':
      return context.json(ERROR_BODIES[host] ?? { code: 'InternalError', message: 'Try again' });
    case 'changedField':
      return changeBody((text) => text.replace(RENAMED_FIELD_PATTERN, '"$1_v2":'));
    case 'halfUniverse':
      return changeBody((text) => JSON.stringify(JSON.parse(text), removeHalfOfRows));
  }
}
