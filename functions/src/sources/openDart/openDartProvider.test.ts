import { strToU8, zipSync } from 'fflate';
import { describe, expect, test, vi } from 'vitest';
import { createReplayProviders } from '../check/createReplayProviders';

const RANGE = { startDate: '2026-11-16', endDate: '2026-11-16' };
const PERIOD = { year: 2026, fiscalQuarter: 3 } as const;
const NO_DATA = { status: '013', message: '조회된 데이타가 없습니다.' };

function createProvider(respond: (searchParams: URLSearchParams) => Response) {
  return createReplayProviders(async (request) => respond(new URL(request.url).searchParams))
    .filings;
}

function createFilingsPage(pageCount: number, ...overrides: object[]): Response {
  const row = {
    corp_code: '00000010',
    stock_code: '100010',
    report_nm: '대표이사변경    ',
    rcept_no: '20261113000001',
    rcept_dt: '20261116',
    flr_nm: '개인',
  };
  const list = overrides.map((override) => ({ ...row, ...override }));
  return Response.json({ status: '000', message: '정상', total_page: pageCount, list });
}

describe('fetchFilings', () => {
  test("takes the date from rcept_dt, trims the title and omits the filer's name", async () => {
    expect(
      await createProvider(() => createFilingsPage(1, {})).fetchFilings('KOSPI', RANGE),
    ).toEqual([
      {
        receiptNo: '20261113000001',
        code: '100010',
        corpCode: '00000010',
        title: '대표이사변경',
        date: '2026-11-16',
        url: 'https://dart.fss.or.kr/dsaf001/main.do?rcpNo=20261113000001',
        secForm: null,
        reportPeriods: [],
      },
    ]);
  });

  test('lists a filing once when two pages overlap', async () => {
    const provider = createProvider((searchParams) =>
      createFilingsPage(2, {}, { rcept_no: `2026111600000${searchParams.get('page_no')}` }),
    );
    expect(await provider.fetchFilings('KOSPI', RANGE)).toHaveLength(3);
  });

  test('skips an unlisted filer', async () => {
    expect(
      await createProvider(() => createFilingsPage(1, { stock_code: '' })).fetchFilings(
        'KOSPI',
        RANGE,
      ),
    ).toEqual([]);
  });

  test.each([
    ['분기보고서 (2026.09)', [1, 3]],
    ['[기재정정]반기보고서 (2026.06)', [2]],
    ['사업보고서 (2026.03)', [4]],
    ['사업보고서제출기한연장신고서 (2026.03)', []],
  ])('%s refers to the fiscal quarters %j', async (title, fiscalQuarters) => {
    const [filing] = await createProvider(() =>
      createFilingsPage(1, { report_nm: title }),
    ).fetchFilings('KOSPI', RANGE);
    expect(filing?.reportPeriods).toEqual(
      fiscalQuarters.map((fiscalQuarter) => ({ year: 2026, fiscalQuarter })),
    );
  });

  test('reads status 013 as no data', async () => {
    expect(await createProvider(() => Response.json(NO_DATA)).fetchFilings('KOSPI', RANGE)).toEqual(
      [],
    );
  });

  test.each([
    ['010', 'accessDenied'],
    ['020', 'quotaExceeded'],
    ['100', 'rejectedRequest'],
    ['800', 'unavailable'],
  ])('reads status %s as %s', async (status, reason) => {
    const provider = createProvider(() => Response.json({ status, message: '오류' }));
    await expect(provider.fetchFilings('KOSPI', RANGE)).rejects.toMatchObject({ reason });
  });
});

describe('fetchReports', () => {
  const corpCodes = Array.from({ length: 60 }, (_, index) => String(index).padStart(8, '0'));

  test('halves a batch that is redirected', async () => {
    const batchSizes: number[] = [];
    const provider = createProvider((searchParams) => {
      const batchSize = searchParams.get('corp_code')?.split(',').length ?? 0;
      batchSizes.push(batchSize);
      return Response.json(NO_DATA, { status: batchSize > 25 ? 302 : 200 });
    });
    await provider.fetchReports(corpCodes, PERIOD);
    expect(batchSizes).toEqual([50, 25, 25, 10]);
  });

  test('stops when a single company is redirected too', async () => {
    const respond = vi.fn(() => new Response(null, { status: 302 }));
    await expect(createProvider(respond).fetchReports(corpCodes, PERIOD)).rejects.toMatchObject({
      reason: 'accessDenied',
    });
    // 50, 25, 13, 7, 4, 2 and 1 companies.
    expect(respond).toHaveBeenCalledTimes(7);
  });
});

describe('fetchCorpCodes', () => {
  function fetchCorpCodes(...entries: [corpCode: string, stockCode: string, modifyDate: string][]) {
    const lists = entries.map(
      ([corpCode, stockCode, modifyDate]) =>
        `<list><corp_code>${corpCode}</corp_code><corp_name>A&amp;B</corp_name>` +
        `<stock_code>${stockCode}</stock_code><modify_date>${modifyDate}</modify_date></list>`,
    );
    const archive = zipSync({ 'CORPCODE.xml': strToU8(`<result>${lists.join('\n')}</result>`) });
    return createProvider(() => new Response(archive)).fetchCorpCodes();
  }

  test('pairs the codes within each entry and keeps them as text', async () => {
    const corpCodes = await fetchCorpCodes(
      ['00000001', ' ', '20260101'],
      ['00000002', '001230', '20260101'],
      ['00000003', '0126E0', '20260101'],
    );
    expect(corpCodes).toEqual({ '001230': '00000002', '0126E0': '00000003' });
  });

  test('gives a reused stock code to the entry modified last', async () => {
    const corpCodes = await fetchCorpCodes(
      ['00000002', '001230', '20260101'],
      ['00000001', '001230', '20170101'],
    );
    expect(corpCodes).toEqual({ '001230': '00000002' });
  });

  test('fails on an archive without a listed company', async () => {
    await expect(fetchCorpCodes(['00000001', ' ', '20260101'])).rejects.toThrow(
      'no entry has a stock_code',
    );
  });
});
