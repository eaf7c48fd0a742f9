import { initializeApp } from 'firebase/app';
import { initializeFirestore, setLogLevel } from 'firebase/firestore/lite';

import { SERVER_TIMESTAMP } from './database';
import { createFirestoreDatabase } from './firestoreDatabase';

// The real SDK runs on a stubbed `fetch` that speaks Firestore's REST protocol.
const database = createFirestoreDatabase(
  initializeFirestore(initializeApp({ projectId: 'demo-test' }), { host: 'firestore.invalid' }),
);
const DOCUMENT_NAME = 'projects/demo-test/databases/(default)/documents/stocks/005930';
const TIMESTAMP = '2026-11-30T00:00:00Z';
const fetchStub = jest.fn();
globalThis.fetch = fetchStub;
setLogLevel('silent');

function stubResponse(body: unknown, status = 200): void {
  fetchStub.mockResolvedValue({ ok: status === 200, status, json: async () => body });
}

function stubDocument(fields: object): void {
  stubResponse([
    { found: { name: DOCUMENT_NAME, fields, createTime: TIMESTAMP, updateTime: TIMESTAMP } },
  ]);
}

function getRequestBody() {
  return JSON.parse(fetchStub.mock.lastCall[1].body);
}

test('a timestamp is read as epoch milliseconds', async () => {
  stubDocument({ addedAt: { timestampValue: TIMESTAMP } });
  await expect(database.getDocument('stocks/005930')).resolves.toEqual({
    addedAt: Date.parse(TIMESTAMP),
  });
});

test('a missing document is null', async () => {
  stubResponse([{ missing: DOCUMENT_NAME, readTime: TIMESTAMP }]);
  await expect(database.getDocument('stocks/005930')).resolves.toBeNull();
});

test('a document of a newer schema is refused', async () => {
  stubDocument({ schemaVersion: { integerValue: '99' } });
  await expect(database.getDocument('stocks/005930')).rejects.toMatchObject({
    code: 'unsupportedSchema',
  });
});

test.each([
  [403, 'permissionDenied'],
  [404, 'notFound'],
  [503, 'unavailable'],
])('HTTP %i rejects with %s', async (status, code) => {
  stubResponse({ error: { message: 'Refused' } }, status);
  await expect(database.updateDocument('stocks/005930', { total: 1 })).rejects.toMatchObject({
    code,
  });
});

test('a request without a response times out after 15 seconds', async () => {
  fetchStub.mockReturnValue(new Promise(jest.fn()));
  const result = database.getDocument('stocks/005930').catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await result).toMatchObject({ code: 'timeout' });
});

test('SERVER_TIMESTAMP is sent as a transform', async () => {
  stubResponse({});
  await database.setDocument('stocks/005930', { addedAt: SERVER_TIMESTAMP });
  expect(getRequestBody().writes[0].updateTransforms).toEqual([
    { fieldPath: 'addedAt', setToServerValue: 'REQUEST_TIME' },
  ]);
});

test('a query sends its filter, order, cursor and limit', async () => {
  stubResponse([]);
  await database.queryDocuments({
    collection: 'filings',
    filters: [{ field: 'type', operator: '==', value: 3 }],
    orderBy: [{ field: 'date', direction: 'desc' }],
    startAfter: ['2026-11-30'],
    limit: 30,
  });
  expect(getRequestBody().structuredQuery).toMatchObject({
    where: {
      fieldFilter: { field: { fieldPath: 'type' }, op: 'EQUAL', value: { integerValue: '3' } },
    },
    orderBy: [
      { field: { fieldPath: 'date' }, direction: 'DESCENDING' },
      { field: { fieldPath: '__name__' } },
    ],
    startAt: { before: false, values: [{ stringValue: '2026-11-30' }] },
    limit: 30,
  });
});
