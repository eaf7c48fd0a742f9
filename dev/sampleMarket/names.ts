import type { IndustryId, Region } from '@yukgak/domain/markets';
import type { Random } from './random';

export interface CompanyName {
  name: string;
  nameKo: string;
}

/** Parses `English:한국어` pairs that are separated by commas. */
function parseNames(pairs: string): CompanyName[] {
  return pairs.split(',').map((pair) => {
    const [name = '', nameKo = ''] = pair.trim().split(':');
    return { name, nameKo };
  });
}

const PREFIXES: Record<Region, CompanyName[]> = {
  KR: parseNames(`Cheong:청,Baek:백,Hae:해,Song:송,Do:도,Ga:가,Na:나,Da:다,Ra:라,Mi:미,Bo:보,Seo:서,
    Su:수,A:아,Ye:예,On:온,Yu:유,Eun:은,Ju:주,Ha:하,Ro:로,Sae:새,Tae:태,Hwi:휘,Gyeol:결,Sol:솔,Chae:채,
    Dan:단,Byeol:별,Neul:늘,Mu:무,So:소`),
  US: parseNames(`North:노스,Silver:실버,Red:레드,Clear:클리어,Stone:스톤,Bright:브라이트,Iron:아이언,
    Oak:오크,West:웨스트,Blue:블루,Cedar:시더,Fair:페어,Gold:골드,High:하이,Lake:레이크,Maple:메이플,
    Pine:파인,River:리버,Star:스타,Swift:스위프트,Amber:앰버,Elm:엘름,Frost:프로스트,Green:그린`),
};

const STEMS: Record<Region, CompanyName[]> = {
  KR: parseNames(`ram:람,rim:림,won:원,byeok:벽,dam:담,bit:빛,ul:울,ryeon:련,rok:록,reum:름,gang:강,
    bom:봄,ryun:륜,chan:찬,hyang:향,gok:곡,deul:들,mok:목,ryeong:령,sup:숲,nuri:누리,maru:마루,
    garam:가람,narae:나래`),
  US: parseNames(`field:필드,bridge:브리지,crest:크레스트,haven:헤이븐,gate:게이트,wood:우드,peak:피크,
    brook:브룩,line:라인,port:포트,ridge:리지,vale:베일,wave:웨이브,mont:몬트,spring:스프링,ford:퍼드`),
};

const KOREAN_SUFFIXES: Record<IndustryId, string> = {
  semiconductors: 'Semiconductor:반도체,Micro:마이크로,Silicon:실리콘,Nanotech:나노텍,Chips:칩스',
  itHardware:
    'Electronics:전자,Display:디스플레이,Optics:옵틱스,Circuit:써키트,Telecom Systems:정보통신',
  software: 'Soft:소프트,Data:데이터,Security:시큐리티,Cloud:클라우드,Systems:시스템즈',
  media: 'Games:게임즈,Entertainment:엔터,Media:미디어,Studio:스튜디오,Telecom:텔레콤',
  pharma:
    'Pharm:제약,Bio:바이오,Life Science:생명과학,Therapeutics:테라퓨틱스,Biologics:바이오로직스',
  healthcare: 'Medical:메디칼,Healthcare:헬스케어,Dental:덴탈,Diagnostics:진단,Meditech:메디텍',
  automobiles: 'Motors:모터스,Mobility:모빌리티,Autotech:오토텍,Tire:타이어,Precision:정공',
  electrical: 'Electric:전기,Battery:배터리,Cable:전선,Power:파워,Energy Cell:에너지셀',
  industrials:
    'Heavy Industries:중공업,Machinery:기계,Shipbuilding:조선,Robotics:로보틱스,Aero:에어로',
  materials: 'Chemical:화학,Steel:제강,Materials:소재,Paper:제지,Metal:금속',
  energy: 'Energy:에너지,Gas:가스,Oil:정유,Solar:솔라,Wind Power:풍력',
  construction: 'E&C:건설,Cement:시멘트,Development:개발,Engineering:엔지니어링,Housing:주택',
  finance: 'Financial Group:금융지주,Bank:은행,Securities:증권,Insurance:손해보험,Capital:캐피탈',
  consumer: 'Foods:식품,Cosmetics:코스메틱,Fashion:패션,F&B:F&B,Living:리빙',
  services: 'Retail:리테일,Logistics:로지스,Shipping:해운,Airlines:항공,Tour:투어',
};

const US_SUFFIXES: Record<IndustryId, string> = {
  semiconductors: 'Semiconductor:세미컨덕터,Microdevices:마이크로디바이스',
  itHardware: 'Devices:디바이시스,Networks:네트웍스',
  software: 'Software:소프트웨어,Analytics:애널리틱스',
  media: 'Media:미디어,Communications:커뮤니케이션스',
  pharma: 'Therapeutics:테라퓨틱스,Biosciences:바이오사이언스',
  healthcare: 'Medical:메디컬,Health:헬스',
  automobiles: 'Motors:모터스,Automotive:오토모티브',
  electrical: 'Electric:일렉트릭,Power Systems:파워 시스템스',
  industrials: 'Industries:인더스트리스,Aerospace:에어로스페이스',
  materials: 'Materials:머티리얼스,Chemical:케미컬',
  energy: 'Energy:에너지,Oil & Gas:오일앤가스',
  construction: 'Homes:홈스,Builders:빌더스',
  finance: 'Bancorp:뱅코프,Financial:파이낸셜',
  consumer: 'Brands:브랜즈,Foods:푸즈',
  services: 'Stores:스토어스,Logistics:로지스틱스',
};

export function drawBrand(random: Random, region: Region): CompanyName {
  const prefix = random.drawItem(PREFIXES[region]);
  const stem = random.drawItem(STEMS[region]);
  return { name: prefix.name + stem.name, nameKo: prefix.nameKo + stem.nameKo };
}

export function drawCompanyName(
  random: Random,
  region: Region,
  industryId: IndustryId,
): CompanyName {
  const brand = drawBrand(random, region);
  const suffixes = region === 'KR' ? KOREAN_SUFFIXES : US_SUFFIXES;
  const suffix = random.drawItem(parseNames(suffixes[industryId]));
  return {
    name: `${brand.name} ${suffix.name}`,
    nameKo: [brand.nameKo, suffix.nameKo].join(region === 'KR' ? '' : ' '),
  };
}
