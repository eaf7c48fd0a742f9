import type { IsoDate } from '@yukgak/domain/dates';
import { groupBy, isEqual, mapValues, sortBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { parseJson, validateValue } from '../http/parseJson';
import { createRowsSchema } from '../http/wireValues';
import type { Report } from '../marketHistory';
import type { Statements } from '../providers';
import { accessionNumberSchema, getFilingUrl, isPeriodicForm } from './secFilings';
import { selectBalance, selectQuarterAmount, type Fact } from './selectFacts';

// Concepts, best first. They are resolved per period, because companies switch between them.
const INCOME_CONCEPTS = {
  revenue: [
    'Revenues',
    'RevenuesNetOfInterestExpense',
    'RevenueFromContractWithCustomerExcludingAssessedTax',
    'RevenueFromContractWithCustomerIncludingAssessedTax',
  ],
  operatingProfit: ['OperatingIncomeLoss'],
  preTaxIncome: [
    'IncomeLossFromContinuingOperationsBeforeIncomeTaxesExtraordinaryItemsNoncontrollingInterest',
    'IncomeLossFromContinuingOperationsBeforeIncomeTaxesMinorityInterestAndIncomeLossFromEquityMethodInvestments',
  ],
  netIncome: ['NetIncomeLoss', 'ProfitLoss'],
};
const BALANCE_CONCEPTS = {
  totalAssets: ['Assets', 'LiabilitiesAndStockholdersEquity'],
  totalLiabilities: ['Liabilities'],
  totalEquity: [
    'StockholdersEquityIncludingPortionAttributableToNoncontrollingInterest',
    'StockholdersEquity',
  ],
  currentAssets: ['AssetsCurrent'],
  currentLiabilities: ['LiabilitiesCurrent'],
};

const companyFactsSchema = z.object({
  facts: z.object({ 'us-gaap': z.record(z.string(), z.unknown()).default({}) }),
});

const factSchema = z.object({
  start: z.iso.date().optional(),
  end: z.iso.date(),
  val: z.number(),
  accn: accessionNumberSchema,
  form: z.string(),
  filed: z.iso.date(),
});

const conceptSchema = z.object({
  units: z.object({ USD: createRowsSchema(factSchema).default([]) }),
});

type Amounts<TAccount extends string> = Record<TAccount, number | null>;

/** One entry for each filing that reports a period for the first time or changes its amounts. */
function listVersions<TAccount extends string>(
  cik: number,
  factsByAccount: Record<TAccount, Fact[][]>,
  selectAmount: (facts: Fact[], periodEnd: IsoDate, date: IsoDate) => number | null,
  startDate: IsoDate,
): (Report & Amounts<TAccount>)[] {
  const facts = Object.values<Fact[][]>(factsByAccount)
    .flat(2)
    .filter((fact) => fact.end >= startDate);
  const factsByPeriod = groupBy(sortBy(facts, ['end', 'filed', 'accn']), (fact) => fact.end);
  return Object.entries(factsByPeriod).flatMap(([periodEnd, periodFacts]) =>
    uniqBy(periodFacts, (fact) => fact.filed)
      .map(({ accn, filed }) => ({
        accn,
        filed,
        amounts: mapValues(
          factsByAccount,
          (concepts) =>
            concepts
              .map((conceptFacts) => selectAmount(conceptFacts, periodEnd, filed))
              .find((amount) => amount !== null) ?? null,
        ),
      }))
      .filter(({ amounts }) => Object.values(amounts).some((amount) => amount !== null))
      .filter(({ amounts }, index, versions) => !isEqual(amounts, versions[index - 1]?.amounts))
      .map(({ accn, filed, amounts }) => ({
        periodEnd,
        filedDate: filed,
        receiptNo: accn,
        url: getFilingUrl(cik, accn),
        basis: 'consolidated' as const,
        currency: 'USD',
        ...amounts,
      })),
  );
}

export function parseCompanyFacts(body: Uint8Array, cik: number, startDate: IsoDate): Statements {
  const concepts = parseJson(companyFactsSchema, body).facts['us-gaap'];

  function readFacts(concept: string): Fact[] {
    if (!(concept in concepts)) return [];
    const facts = validateValue(conceptSchema, concepts[concept]).units.USD;
    // Proxy statements repeat net income, sometimes in other units.
    return sortBy(
      facts.filter((fact) => isPeriodicForm(fact.form)),
      ['filed', 'accn'],
    );
  }

  const incomeFacts = mapValues(INCOME_CONCEPTS, (names) => names.map(readFacts));
  const balanceFacts = mapValues(BALANCE_CONCEPTS, (names) => names.map(readFacts));
  return {
    incomeStatements: listVersions(cik, incomeFacts, selectQuarterAmount, startDate),
    balanceSheets: listVersions(cik, balanceFacts, selectBalance, startDate).flatMap((sheet) => {
      // The statement of changes in equity has dates that no balance sheet has.
      if (sheet.totalAssets === null) return [];
      const remainder = sheet.totalEquity === null ? null : sheet.totalAssets - sheet.totalEquity;
      return { ...sheet, totalLiabilities: sheet.totalLiabilities ?? remainder };
    }),
  };
}
