import { buildReportLink, buildStockLink, INBOX_LINK, LINK_PREFIX } from '@yukgak/domain/deepLinks';

import { linking } from './linking';

function parseLink(link: string) {
  return linking.getStateFromPath?.(link.slice(LINK_PREFIX.length), linking.config)?.routes;
}

test.each(['005930', '0126Z0', '0126E0', 'BRK.B'])(
  'a link to %s opens it above the tabs',
  (code) => {
    expect(parseLink(buildStockLink(code))).toMatchObject([
      { name: 'Tabs' },
      { name: 'StockDetail', params: { code } },
    ]);
  },
);

test('a lowercase ticker is accepted', () => {
  expect(parseLink('yukgak://stock/brk.b')?.[1]?.params).toEqual({ code: 'BRK.B' });
});

test.each(['Home', 'Discover', 'Market', 'Watchlist'])('the %s tab has a link', (name) => {
  expect(parseLink(LINK_PREFIX + name.toLowerCase())).toMatchObject([
    { name: 'Tabs', state: { routes: [{ name }] } },
  ]);
});

test.each([
  [INBOX_LINK, { name: 'Inbox' }],
  [buildReportLink('2026-11-23'), { name: 'Report', params: { weekOf: '2026-11-23' } }],
])('the notification link %s opens its screen', (link, expectedRoute) => {
  expect(parseLink(link)?.[1]).toMatchObject(expectedRoute);
});

test('a query string adds no params', () => {
  expect(parseLink('yukgak://stock/005930?preview=100&code=000660')?.[1]?.params).toEqual({
    code: '005930',
  });
});

test.each([
  'stock',
  'stock/a%2Fb',
  'stock/..',
  'stock/%E0%A4',
  `stock/${'9'.repeat(40)}`,
  'document?url=https://example.com',
  'oauthredirect?code=1',
])('%s opens nothing', (path) => {
  expect(parseLink(LINK_PREFIX + path)).toBeUndefined();
});
