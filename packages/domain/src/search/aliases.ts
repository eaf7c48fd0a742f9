/** What investors type for a stock when it is not part of either listed name, by code. */
export const STOCK_ALIASES: Partial<Record<string, string[]>> = {
  '000660': ['하닉', '에스케이하이닉스'],
  '005380': ['현차', '현대자동차'],
  '005490': ['포스코', '포홀'],
  '005930': ['삼전'],
  '015760': ['한전'],
  '033780': ['케이티앤지'],
  '034020': ['두빌'],
  '035420': ['네이버'],
  '051910': ['엘지화학', '엘화'],
  '066570': ['엘지전자'],
  '207940': ['삼바'],
  '323410': ['카뱅'],
  '373220': ['엔솔', '엘지에너지솔루션'],
  GOOGL: ['구글', 'Google'],
  META: ['페이스북', 'Facebook'],
  MSFT: ['마소'],
};
