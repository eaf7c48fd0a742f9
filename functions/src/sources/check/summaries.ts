import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { parseJson } from '../http/parseJson';
import type { FinancialReport } from '../openDart/financialReport';
import type { IndustryGroup, Statements } from '../providers';

// Each reduces a provider's result to the values worth printing, and to null when it holds no data.

export function clearAmounts(report: FinancialReport): FinancialReport {
  return {
    ...report,
    quarter: mapValues(report.quarter, () => null),
    yearToDate: mapValues(report.yearToDate, () => null),
    balance: mapValues(report.balance, () => null),
  };
}

export function summarizeReports(reports: FinancialReport[]): object[] {
  return reports
    .filter(({ balance }) => Object.values(balance).some((amount) => amount !== null))
    .map(({ code, basis, yearToDate, balance }) => ({
      code,
      basis,
      yearToDate,
      totalAssets: balance.totalAssets,
    }));
}

export function summarizeStatements(statements: Statements | null): object[] {
  return (statements?.incomeStatements ?? []).map(
    ({ periodEnd, revenue, operatingProfit, preTaxIncome, netIncome }) => ({
      periodEnd,
      revenue,
      operatingProfit,
      preTaxIncome,
      netIncome,
    }),
  );
}

/** Throws for a group that the industry table lacks, since its stocks would have no industry. */
export function requireKnownGroups(groups: IndustryGroup[]): IndustryGroup[] {
  const unknownGroups = groups.filter((group) => group.classification === null);
  if (unknownGroups.length === 0) return groups;
  const names = unknownGroups.map((group) => `${group.groupNumber} ${group.name}`);
  throw new Error(`the industry table lacks these groups: ${names.join(', ')}`);
}

/** Throws when the adapter left out an invalid row of `body`, a KRX reply. */
export function requireAllRows(rows: object[] | null, body: Uint8Array): object[] | null {
  const rowCount = parseJson(z.object({ OutBlock_1: z.array(z.unknown()) }), body).OutBlock_1
    .length;
  const invalidCount = rowCount - (rows?.length ?? 0);
  if (invalidCount > 0) throw new Error(`${invalidCount} of ${rowCount} rows are invalid`);
  return rows;
}
