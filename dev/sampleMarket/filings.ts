import type { IsoDate } from '@yukgak/domain/dates';
import type { SourceFiling } from '@yukgak/functions/sources/marketSource';
import { isListed, type Company } from './company';
import { createQuarters } from './quarters';
import { createRandom, type Random } from './random';
import { createReceipt, type FilingKind } from './receipts';
import { listFiledVersions, type QuarterVersion } from './statements';
import type { Timeline } from './timeline';

/** A repeated title is drawn more often. */
const ROUTINE_DART_TITLES = [
  '단일판매ㆍ공급계약체결',
  '단일판매ㆍ공급계약체결',
  '[기재정정]단일판매ㆍ공급계약체결',
  '투자판단관련주요경영사항',
  '특허권취득(자율공시)',
  '주요사항보고서(유상증자결정)',
  '주요사항보고서(전환사채권발행결정)',
  '전환가액의조정',
  '타인에대한채무보증결정',
  '현금ㆍ현물배당결정',
  '주요사항보고서(자기주식취득결정)',
  '주식소각결정',
  '기업가치제고계획(자율공시)',
  '주식등의대량보유상황보고서(일반)',
  '임원ㆍ주요주주특정증권등소유상황보고서',
  '임원ㆍ주요주주특정증권등소유상황보고서',
  '최대주주등소유주식변동신고서',
  '타법인주식및출자증권취득결정',
  '신규시설투자등',
  '주요사항보고서(회사합병결정)',
  '소송등의제기ㆍ신청(일정금액이상의청구)',
  '조회공시요구(풍문또는보도)에대한답변(미확정)',
  '기업설명회(IR)개최(안내공시)',
  '주주총회소집결의',
  '대표이사변경',
];

/** A form, then its 8-K items. */
const ROUTINE_SEC_FORMS = [
  '4',
  '4',
  '144',
  'SCHEDULE 13G',
  '8-K 1.01 9.01',
  '8-K 2.03',
  '8-K 2.01 9.01',
  '8-K 2.06',
  '8-K 5.02',
  '8-K 7.01',
  '424B5',
  'DEF 14A',
];

interface FilingEvent {
  date: IsoDate | null | undefined;
  kind: FilingKind;
  /** A DART title, or an SEC form and its items. */
  subject: string;
}

function describeReport(isUs: boolean, version: QuarterVersion): string {
  const { fiscalQuarter, periodEnd, kind } = version;
  if (isUs) return fiscalQuarter === 4 ? '10-K' : '10-Q';
  const name = ['분기보고서', '반기보고서', '분기보고서', '사업보고서'][fiscalQuarter - 1];
  const prefix = kind === 'amendment' ? '[기재정정]' : '';
  return `${prefix}${name} (${periodEnd.slice(0, 7).replace('-', '.')})`;
}

function listScheduledEvents(timeline: Timeline, company: Company): FilingEvent[] {
  const isUs = timeline.region === 'US';
  const quarters = createQuarters(timeline, company);
  const reports = listFiledVersions(company, quarters, timeline.endDate).map(
    (version): FilingEvent => ({
      date: version.filedDate,
      kind: version.kind,
      subject: describeReport(isUs, version),
    }),
  );
  const announcements = (company.hasCoverage ? quarters : []).map(
    ({ announcedDate }): FilingEvent => ({
      date: announcedDate,
      kind: 'earnings',
      subject: isUs ? '8-K 2.02 9.01' : '연결재무제표기준영업(잠정)실적(공정공시)',
    }),
  );
  return [
    ...reports,
    ...announcements,
    { date: company.haltStartDate, kind: 'event', subject: '주권매매거래정지(투자자 보호)' },
    { date: company.haltEndDate, kind: 'event', subject: '주권매매거래정지해제' },
    { date: company.splitDate, kind: 'event', subject: '주식분할결정' },
    { date: company.listedDate, kind: 'event', subject: '증권발행실적보고서' },
  ];
}

function drawRoutineEvents(random: Random, company: Company, date: IsoDate): FilingEvent[] {
  if (!random.drawBoolean(company.index < 500 ? 0.12 : 0.04)) return [];
  const subjects = company.security.market === 'US' ? ROUTINE_SEC_FORMS : ROUTINE_DART_TITLES;
  return [{ date, kind: 'routine', subject: random.drawItem(subjects) }];
}

function describeSecForm(subject: string): Pick<SourceFiling, 'title' | 'secForm'> {
  if (!subject.startsWith('8-K')) return { title: subject, secForm: { form: subject, items: [] } };
  const items = subject.split(' ').slice(1);
  return { title: `8-K (${items.join(', ')})`, secForm: { form: '8-K', items } };
}

export function createFilings(
  timeline: Timeline,
  company: Company,
  dates: IsoDate[],
): SourceFiling[] {
  const { code, kind: securityKind } = company.security;
  if (securityKind === 'preferredShare') return [];
  const routineEvents = dates.flatMap((date) =>
    drawRoutineEvents(createRandom(timeline.seed, code, 'filing', date), company, date),
  );
  return [...listScheduledEvents(timeline, company), ...routineEvents].flatMap(
    ({ date, kind, subject }) => {
      if (!date || !dates.includes(date) || !isListed(company, date)) return [];
      const description =
        timeline.region === 'US' ? describeSecForm(subject) : { title: subject, secForm: null };
      return { code, date, ...description, ...createReceipt(company, date, kind) };
    },
  );
}
