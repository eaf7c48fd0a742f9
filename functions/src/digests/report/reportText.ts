import type { InvestorType } from '@yukgak/domain/documents/market';
import type { RevisionCounts } from '@yukgak/domain/documents/scores';
import type { UnscoredReason } from '@yukgak/domain/documents/stocks';
import type { Language } from '@yukgak/domain/markets';

const ENGLISH = {
  period: (startDate: string, endDate: string) => `This report covers ${startDate} to ${endDate}.`,
  delay: (region: string, date: string) =>
    `${region}: scores were available only up to ${date}, so the week is missing or incomplete.`,
  emptyWatchlist: 'Star a stock, and its week will appear in your next report.',
  noComparableStock: 'None of your stocks had a score at both ends of the week.',
  watchlistWeek: ({ up, down, flat }: RevisionCounts) =>
    `Scores of your stocks this week: ${up} up, ${down} down, ${flat} unchanged.`,
  watchlistHeading: 'Your stocks',
  otherStocksHeading: 'Other stocks',
  more: (count: number) => `and ${count} more`,
  score: 'Score',
  newScore: (total: number) => `${total} (no score a week earlier)`,
  unscoredReasons: {
    preferredShare: 'Not scored: preferred share',
    spac: 'Not scored: SPAC',
    fund: 'Not scored: fund or REIT',
    halted: 'Not scored: no trades recorded',
    newListing: 'Not scored: newly listed',
    insufficientData: 'Not scored: too little data',
    delisted: 'Not scored: delisted',
  } satisfies Record<UnscoredReason, string>,
  rank: (rank: number | null) => (rank === null ? 'unranked' : `#${rank}`),
  close: (price: string) => `Close ${price}`,
  onTheWeek: (change: string) => `${change} on the week`,
  points: (points: string) => `${points} points`,
  filing: 'Filing',
  moreFilings: (count: number) => `${count} more ${count === 1 ? 'filing' : 'filings'} this week`,
  revisionsHeading: 'Estimate revisions',
  revisionCounts: ({ up, down, flat }: RevisionCounts) =>
    `Across Korean stocks, annual profit estimates against four weeks ago: ${up} raised, ${down} cut, ${flat} flat.`,
  noWatchedRevision: 'None of your stocks had its estimate revised by more than 1%.',
  fiscalYear: (year: string) => `FY${year}`,
  topHeading: 'In and out of the top 100',
  regions: { KR: 'Korea', US: 'US' },
  entered: (region: string, count: number) => `${region}: ${count} entered`,
  left: (region: string, count: number) => `${region}: ${count} left`,
  watched: 'watched',
  marketHeading: "The Korean market's week",
  kospi: 'KOSPI',
  overheat: 'Overheating',
  sentiment: 'Sentiment',
  flowsHeading: 'Net buying on KOSPI',
  investors: {
    foreign: 'Foreigners',
    institution: 'Institutions',
    individual: 'Individuals',
    otherCorp: 'Other corporations',
  } satisfies Record<InvestorType, string>,
  industriesHeading: 'Largest changes in industry scores',
  moversHeading: 'Largest changes among ranked stocks',
  disclaimer:
    'All information is for reference only. It does not recommend buying or selling and guarantees no return. Decisions and responsibility are yours.',
};

const KOREAN: typeof ENGLISH = {
  period: (startDate, endDate) => `${startDate}부터 ${endDate}까지의 점수를 정리했어요.`,
  delay: (region, date) =>
    `${region} 종목은 ${date}까지만 점수가 나와, 이번 주 내용이 빠졌거나 일부만 담겼어요.`,
  emptyWatchlist: '관심 종목을 추가하면 다음 리포트부터 그 종목의 한 주를 정리해 드려요.',
  noComparableStock: '지난주와 점수를 비교할 수 있는 관심 종목이 없어요.',
  watchlistWeek: ({ up, down, flat }) =>
    `이번 주 관심 종목의 점수는 상승 ${up}개, 하락 ${down}개, 보합 ${flat}개예요.`,
  watchlistHeading: '관심 종목의 한 주',
  otherStocksHeading: '그 밖의 종목',
  more: (count) => `외 ${count}개 종목`,
  score: '점수',
  newScore: (total) => `${total} (지난주 점수 없음)`,
  unscoredReasons: {
    preferredShare: '점수 없음: 우선주',
    spac: '점수 없음: 스팩',
    fund: '점수 없음: 펀드·리츠',
    halted: '점수 없음: 거래 기록 없음',
    newListing: '점수 없음: 신규 상장',
    insufficientData: '점수 없음: 데이터 부족',
    delisted: '점수 없음: 상장폐지',
  },
  rank: (rank) => (rank === null ? '순위 밖' : `${rank}위`),
  close: (price) => `종가 ${price}`,
  onTheWeek: (change) => `주간 ${change}`,
  points: (points) => `${points}점`,
  filing: '공시',
  moreFilings: (count) => `이번 주 공시가 ${count}건 더 있어요`,
  revisionsHeading: '추정치 변화',
  revisionCounts: ({ up, down, flat }) =>
    `국내 종목의 연간 이익 추정치는 4주 전과 비교해 상향 ${up}개, 하향 ${down}개, 유지 ${flat}개예요.`,
  noWatchedRevision: '관심 종목 중에 추정치가 1% 넘게 바뀐 종목은 없어요.',
  fiscalYear: (year) => `${year}년`,
  topHeading: '상위 100 진입과 이탈',
  regions: { KR: '한국', US: '미국' },
  entered: (region, count) => `${region} 진입 ${count}개`,
  left: (region, count) => `${region} 이탈 ${count}개`,
  watched: '관심 종목',
  marketHeading: '국내 시장의 한 주',
  kospi: '코스피',
  overheat: '과열도',
  sentiment: '투자심리',
  flowsHeading: '코스피 순매수',
  investors: { foreign: '외국인', institution: '기관', individual: '개인', otherCorp: '기타법인' },
  industriesHeading: '평균 점수가 크게 바뀐 업종',
  moversHeading: '점수가 크게 바뀐 선정 종목',
  disclaimer:
    '모든 정보는 참고용이며 매수·매도를 권유하거나 수익을 보장하지 않습니다. 투자 판단과 그 책임은 이용자 본인에게 있습니다.',
};

export const REPORT_TEXT: Record<Language, typeof ENGLISH> = { en: ENGLISH, ko: KOREAN };
