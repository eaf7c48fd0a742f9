import {
  MARKET_FLOW_CODE,
  type InvestorFlow,
  type InvestorType,
} from '@yukgak/domain/documents/market';
import { mapValues, sum } from 'es-toolkit';
import { z } from 'zod';
import { parseJson } from '../http/parseJson';
import { dateSchema, nullableNumberSchema, sortByDate } from '../http/wireValues';

const INVESTOR_CODES: Record<InvestorType, string[]> = {
  foreign: ['9000', '9001'],
  institution: ['1000', '2000', '3000', '3100', '4000', '5000', '6000', '7000'],
  individual: ['8000'],
  otherCorp: ['7100'],
};

const marketFlowsSchema = z.object({
  content: z.array(
    z.object({
      bizdate: dateSchema,
      netAmounts: z.array(z.object({ investorGubun: z.string(), diffValue: nullableNumberSchema })),
    }),
  ),
});

const stockFlowsSchema = z.object({
  items: z.array(
    z.object({
      localTradedAt: dateSchema,
      krx: z
        .object({
          foreignNetVolume: nullableNumberSchema,
          organizationNetVolume: nullableNumberSchema,
          individualNetVolume: nullableNumberSchema,
          // `closingPrice` is the last after-market trade.
          regularMarketClosingPrice: nullableNumberSchema,
        })
        .nullable(),
    }),
  ),
});

function sumKnownAmounts(amounts: (number | null)[]): number | null {
  return amounts.every((amount) => amount !== null) ? sum(amounts) : null;
}

export function parseMarketFlows(body: Uint8Array): InvestorFlow[] {
  return parseJson(marketFlowsSchema, body).content.map(({ bizdate, netAmounts }) => {
    const amountsByCode = new Map(
      netAmounts.map((entry) => [entry.investorGubun, entry.diffValue]),
    );
    const amounts = mapValues(INVESTOR_CODES, (codes) =>
      sumKnownAmounts(codes.map((code) => amountsByCode.get(code) ?? null)),
    );
    return { code: MARKET_FLOW_CODE, date: bizdate, isEstimated: false, ...amounts };
  });
}

export function parseStockFlows(body: Uint8Array, code: string): InvestorFlow[] {
  const flows = parseJson(stockFlowsSchema, body).items.flatMap(({ localTradedAt, krx }) => {
    const close = krx?.regularMarketClosingPrice;
    if (!close) return [];
    const amounts = mapValues(
      {
        foreign: krx.foreignNetVolume,
        institution: krx.organizationNetVolume,
        individual: krx.individualNetVolume,
      },
      (shareCount) => (shareCount === null ? null : shareCount * close),
    );
    // The four types sum to zero. Subtracting from 0 avoids a negative zero.
    const total = sumKnownAmounts(Object.values(amounts));
    const otherCorp = total === null ? null : 0 - total;
    return [{ code, date: localTradedAt, isEstimated: true, ...amounts, otherCorp }];
  });
  return sortByDate(flows);
}
