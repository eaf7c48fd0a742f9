import { z } from 'zod';
import { parseJson } from '../http/parseJson';
import { textSchema } from '../http/wireValues';
import { classifyIndustryGroup } from '../listing/industryGroups';
import type { IndustryGroup } from '../providers';

/** "기타": ETFs and ETNs. */
const FUND_GROUP_NUMBER = 25;

const groupsSchema = z.object({
  groups: z.array(z.object({ no: z.number(), name: textSchema })).min(1),
});

const membersSchema = z.object({
  stocks: z.array(z.object({ itemCode: z.string(), stockEndType: z.string() })),
  totalCount: z.number(),
});

export function parseIndustryGroups(body: Uint8Array): IndustryGroup[] {
  return parseJson(groupsSchema, body)
    .groups.filter((group) => group.no !== FUND_GROUP_NUMBER)
    .map(({ no: groupNumber, name }) => {
      const classification = classifyIndustryGroup(name);
      return { groupNumber, name, classification: classification.industryId && classification };
    });
}

export function parseIndustryMembers(body: Uint8Array): { codes: string[]; totalCount: number } {
  const { stocks, totalCount } = parseJson(membersSchema, body);
  const shares = stocks.filter((stock) => stock.stockEndType === 'stock');
  return { codes: shares.map((stock) => stock.itemCode), totalCount };
}
