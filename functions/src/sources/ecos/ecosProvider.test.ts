import { addDays } from '@yukgak/domain/dates';
import { expect, test } from 'vitest';
import { createReplayProviders } from '../check/createReplayProviders';
import { formatCompactDate } from '../http/wireValues';

const RANGE = { startDate: '2023-01-01', endDate: '2026-11-30' };

function createProvider(createBody: (path: string) => unknown) {
  return createReplayProviders(async (request) =>
    Response.json(createBody(new URL(request.url).pathname)),
  ).centralBank;
}

test('a series is read page by page up to its total count', async () => {
  const rows = Array.from({ length: 1001 }, (_, index) => ({
    ITEM_CODE1: '0000001',
    TIME: formatCompactDate(addDays(RANGE.startDate, index)),
    DATA_VALUE: String(index),
  }));
  const provider = createProvider((path) => {
    const row = path.includes('/kr/1/1000/') ? rows.slice(0, 1000) : rows.slice(1000);
    return { StatisticSearch: { list_total_count: rows.length, row } };
  });
  expect((await provider.fetchExchangeRates(RANGE)).map(({ value }) => value)).toEqual([
    ...rows.keys(),
  ]);
});

test('a credit spread needs both yields of the same date', async () => {
  const row = [
    { ITEM_CODE1: '010320000', TIME: '20261127', DATA_VALUE: '9.3' },
    { ITEM_CODE1: '010320000', TIME: '20261130', DATA_VALUE: '9.4' },
    { ITEM_CODE1: '010200000', TIME: '20261127', DATA_VALUE: '3.1' },
  ];
  const provider = createProvider(() => ({ StatisticSearch: { list_total_count: 3, row } }));
  expect(await provider.fetchCreditSpreads(RANGE)).toEqual([{ date: '2026-11-27', value: 6.2 }]);
});

test('INFO-200 is no data', async () => {
  const provider = createProvider(() => ({ RESULT: { CODE: 'INFO-200', MESSAGE: '없음' } }));
  expect(await provider.fetchNewsSentiment(RANGE)).toEqual([]);
});

test('ERROR-602 stops the source', async () => {
  const provider = createProvider(() => ({
    RESULT: { CODE: 'ERROR-602', MESSAGE: '과도한 호출' },
  }));
  await expect(provider.fetchNewsSentiment(RANGE)).rejects.toMatchObject({
    reason: 'quotaExceeded',
  });
});
