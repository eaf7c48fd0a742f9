import type { BalanceSheet, IncomeStatement, Report } from '../marketHistory';
import type { Statements } from '../providers';
import type { FinancialReport, IncomeAmounts } from './financialReport';

function pickReportFields(report: FinancialReport): Report {
  const { periodEnd, filedDate, receiptNo, url, basis, currency } = report;
  return { periodEnd, filedDate, receiptNo, url, basis, currency };
}

/** The version of the preceding quarter that was public when `report` was filed, else the next one. */
function findPrecedingReport(
  report: FinancialReport,
  reports: FinancialReport[],
): FinancialReport | undefined {
  const versions = reports
    .filter(
      (other) =>
        other.fiscalYearStart === report.fiscalYearStart &&
        other.fiscalQuarter === report.fiscalQuarter - 1 &&
        other.basis === report.basis &&
        other.currency === report.currency,
    )
    .sort((first, second) => first.receiptNo.localeCompare(second.receiptNo));
  return versions.findLast((version) => version.filedDate <= report.filedDate) ?? versions[0];
}

function deriveIncomeStatement(
  report: FinancialReport,
  reports: FinancialReport[],
): IncomeStatement[] {
  const preceding = findPrecedingReport(report, reports);
  let { filedDate } = report;

  function deriveAmount(account: keyof IncomeAmounts): number | null {
    const yearToDate = report.yearToDate[account];
    if (report.quarter[account] !== null || yearToDate === null) return report.quarter[account];
    if (report.fiscalQuarter === 1) return yearToDate;
    if (preceding === undefined || preceding.yearToDate[account] === null) return null;
    // A difference is public only once both of its terms are.
    if (preceding.filedDate > filedDate) filedDate = preceding.filedDate;
    return yearToDate - preceding.yearToDate[account];
  }

  const amounts: IncomeAmounts = {
    revenue: deriveAmount('revenue'),
    operatingProfit: deriveAmount('operatingProfit'),
    netIncome: deriveAmount('netIncome'),
  };
  if (Object.values(amounts).every((amount) => amount === null)) return [];
  return [{ preTaxIncome: null, ...amounts, ...pickReportFields(report), filedDate }];
}

function deriveBalanceSheet(report: FinancialReport): BalanceSheet[] {
  if (Object.values(report.balance).every((amount) => amount === null)) return [];
  // A leading spread would give each object its own hidden class, which slows scoring.
  return [Object.assign(pickReportFields(report), report.balance)];
}

/**
 * Three-month statements from every stored version of one company's reports. A fourth quarter is
 * the year minus the first nine months of the same fiscal year, basis and currency.
 */
export function deriveStatements(reports: FinancialReport[]): Statements {
  return {
    incomeStatements: reports.flatMap((report) => deriveIncomeStatement(report, reports)),
    balanceSheets: reports.flatMap(deriveBalanceSheet),
  };
}
