import type { Security } from '../marketHistory';
import { cleanCompanyName } from './companyNames';
import { classifyIndustryGroup } from './industryGroups';

/** One row of the exchange's listing, joined with the filings system's name and the portal's group. */
export interface KoreanListing {
  code: string;
  nameKo: string;
  registeredEnglishName: string | null;
  market: 'KOSPI' | 'KOSDAQ';
  /** The exchange's section, such as `관리종목(소속부없음)`. */
  section: string | null;
  industryGroup: string | null;
}

/** Listed infrastructure and property funds, whose Korean names do not say what they are. */
const FUND_ENGLISH_NAME = /\b(?:REIT|Fund|Realty Investment)\b/i;

/** The exchange's listing has no security type, so the code and the name decide. */
function getSecurityKind({ code, nameKo, registeredEnglishName }: KoreanListing): Security['kind'] {
  if (!code.endsWith('0')) return 'preferredShare';
  if (nameKo.includes('스팩')) return 'spac';
  const isFund = nameKo.endsWith('리츠') || FUND_ENGLISH_NAME.test(registeredEnglishName ?? '');
  return isFund ? 'fund' : 'commonShare';
}

function getExchangeFlag(section: string | null): Security['exchangeFlag'] {
  if (section?.includes('관리종목')) return 'administrativeIssue';
  return section?.includes('투자주의환기') ? 'investmentCaution' : null;
}

function getEnglishName({ registeredEnglishName, nameKo }: KoreanListing): string {
  return registeredEnglishName ? cleanCompanyName(registeredEnglishName, nameKo) : nameKo;
}

/** `현대차2우B` becomes `Hyundai Motor Pref. 2B`. */
function getPreferredShareName(listing: KoreanListing, commonShare: KoreanListing): string {
  const [, series = '', shareClass = ''] =
    /(\d?)우([A-Z]?)(?:\(전환\))?$/.exec(listing.nameKo) ?? [];
  return `${getEnglishName(commonShare)} Pref. ${series}${shareClass}`.trim();
}

/** A preferred share takes its English name and industry from its common share. */
export function buildKoreanSecurities(listings: KoreanListing[]): Security[] {
  const listingsByCode = new Map(listings.map((listing) => [listing.code, listing]));
  return listings.map((listing) => {
    const kind = getSecurityKind(listing);
    const commonShare =
      kind === 'preferredShare' ? listingsByCode.get(`${listing.code.slice(0, -1)}0`) : undefined;
    return {
      code: listing.code,
      name: commonShare ? getPreferredShareName(listing, commonShare) : getEnglishName(listing),
      nameKo: listing.nameKo,
      market: listing.market,
      ...classifyIndustryGroup((commonShare ?? listing).industryGroup),
      kind,
      commonShareCode: commonShare?.code ?? null,
      exchangeFlag: getExchangeFlag(listing.section),
      delistedDate: null,
    };
  });
}
