import { INVESTOR_TYPES, type InvestorFlow, type InvestorType } from './documents/market';

/** Net buying in KRW; null where the source has no figure. */
export type FlowAmounts = Record<InvestorType, number | null>;

/** The numbers of trading days over which net buying is summed. */
export const FLOW_PERIODS = [1, 5, 20] as const;
export type FlowPeriod = (typeof FLOW_PERIODS)[number];
export const LONGEST_FLOW_PERIOD: FlowPeriod = 20;

/** A sum is null unless every day has the figure, because a partial sum would pass for the whole. */
export function sumFlows(flows: InvestorFlow[]): FlowAmounts {
  function sumAmounts(investorType: InvestorType): number | null {
    const amounts = flows.flatMap((flow) => flow[investorType] ?? []);
    if (amounts.length === 0 || amounts.length < flows.length) return null;
    return amounts.reduce((sum, amount) => sum + amount, 0);
  }

  return {
    foreign: sumAmounts('foreign'),
    institution: sumAmounts('institution'),
    individual: sumAmounts('individual'),
    otherCorp: sumAmounts('otherCorp'),
  };
}

/** The largest net buyer, then the largest net seller; a side with no investor type is left out. */
export function getLargestFlowTypes(amounts: FlowAmounts): InvestorType[] {
  return [1, -1].flatMap((sign) => {
    const getMagnitude = (type: InvestorType): number => sign * (amounts[type] ?? 0);
    return INVESTOR_TYPES.filter((type) => getMagnitude(type) > 0)
      .sort((first, second) => getMagnitude(second) - getMagnitude(first))
      .slice(0, 1);
  });
}
