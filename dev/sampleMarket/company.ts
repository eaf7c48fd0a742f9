import type { IsoDate } from '@yukgak/domain/dates';
import type { Report, Security } from '@yukgak/functions/sources/marketHistory';
import type { Random } from './random';

export const SPLIT_RATIO = 5;

/** The parameters from which every fact about one security is generated. */
export interface Company {
  /** The position in its region's list; the largest company is 0. */
  index: number;
  security: Security;
  initialMarketCap: number;
  initialPrice: number;
  dailyVolatility: number;
  beta: number;
  operatingMargin: number;
  equityRatio: number;
  hasCoverage: boolean;
  fiscalYearEndMonth: number;
  basis: Report['basis'];
  reportingCurrency: string;
  listedDate?: IsoDate;
  haltStartDate?: IsoDate;
  /** The first date of trading after the halt. Without it the halt lasts. */
  haltEndDate?: IsoDate;
  splitDate?: IsoDate;
  /** The date on which the newest report is amended. */
  amendmentDate?: IsoDate;
}

type Characteristics = Pick<
  Company,
  'dailyVolatility' | 'beta' | 'operatingMargin' | 'equityRatio' | 'fiscalYearEndMonth'
>;

export function drawCharacteristics(
  random: Random,
  index: number,
  isFinancial: boolean,
): Characteristics {
  const isLossMaking = !isFinancial && random.drawBoolean(index < 500 ? 0.07 : 0.3);
  return {
    dailyVolatility: random.drawUniform(0.008, index < 500 ? 0.024 : 0.034),
    beta: random.drawUniform(0.5, 1.4),
    operatingMargin: isLossMaking
      ? random.drawUniform(-0.14, -0.02)
      : random.drawUniform(0.04, 0.22),
    equityRatio: isFinancial ? random.drawUniform(0.06, 0.16) : random.drawUniform(0.28, 0.85),
    fiscalYearEndMonth: 12,
  };
}

/** On the initial split basis. */
export function getShareCount({ initialMarketCap, initialPrice }: Company): number {
  return Math.round(initialMarketCap / initialPrice);
}

/** The number of shares on `date` for each initial share. */
export function getSplitMultiple({ splitDate }: Company, date: IsoDate): number {
  return splitDate !== undefined && date >= splitDate ? SPLIT_RATIO : 1;
}

export function isListed({ listedDate, security }: Company, date: IsoDate): boolean {
  return date >= (listedDate ?? date) && (!security.delistedDate || date < security.delistedDate);
}

export function isHalted({ haltStartDate, haltEndDate }: Company, date: IsoDate): boolean {
  return !!haltStartDate && date >= haltStartDate && (!haltEndDate || date < haltEndDate);
}
