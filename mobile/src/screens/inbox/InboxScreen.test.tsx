import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Digest, InboxNotification } from '@yukgak/domain/documents/users';

import { SCORE_DATE } from '../../testing/documents';
import { TEST_USER } from '../../testing/fakeAuth';
import { PRO_ENTITLEMENT } from '../../testing/fakeBilling';
import { pressButton } from '../../testing/interactions';
import { advanceTime, renderScreen } from '../../testing/renderApp';
import { USER_PATH } from '../../testing/userDocuments';
import { getColors } from '../../theme/colors';

const CODE = '000001';
const PRO = { user: TEST_USER, entitlement: PRO_ENTITLEMENT };

describe('Inbox and reports', () => {
  const NOTIFICATION: InboxNotification = {
    ...{
      kind: 'scoreChange',
      region: 'KR',
      date: SCORE_DATE,
      createdAt: '2026-11-30T23:30:00.000Z',
    },
    ...{ title: 'Title', titleKo: '제목', body: 'Body', bodyKo: '본문' },
    changes: [
      {
        code: CODE,
        name: 'Hanul',
        nameKo: '하늘',
        total: 85,
        delta: -7,
        part: 'valueGap',
        cause: 'priceChange',
      },
    ],
  };
  const INBOX = {
    user: TEST_USER,
    documents: { [`${USER_PATH}/notifications/KR_${SCORE_DATE}`]: NOTIFICATION },
  };

  function buildDigestDocument(reportMd: string): Record<string, Digest> {
    const items = [{ code: CODE, name: 'Hanul', nameKo: '하늘', from: 72, to: 85 }];
    return {
      [`${USER_PATH}/digests/2026-11-23`]: {
        userId: TEST_USER.uid,
        weekOf: '2026-11-23',
        endDate: '2026-11-27',
        items,
        reportMd,
        reportMdKo: '한국어 리포트',
      },
    };
  }

  function renderReport(reportMd: string) {
    return renderScreen('Report', {
      ...PRO,
      params: { weekOf: '2026-11-23' },
      documents: buildDigestDocument(reportMd),
    });
  }

  test('the header counts a notification as unread until the inbox is opened', async () => {
    await renderScreen('Watchlist', INBOX);
    await pressButton('Inbox, 1 unread');
    await pressButton('Back');
    expect(screen.getByRole('button', { name: 'Inbox' })).toBeOnTheScreen();
  });

  test.each([
    [null, [{ title: 'Title', body: 'Body', link: `yukgak://stock/${CODE}` }]],
    ['push-token', []],
  ])(
    'with the token %s, a refresh that finds a notification displays %j',
    async (token, expectedMessages) => {
      const { connectivity, database, push } = await renderScreen('Watchlist', { user: TEST_USER });
      jest.spyOn(push, 'getToken').mockResolvedValue(token);
      database.documents.set(`${USER_PATH}/notifications/KR_${SCORE_DATE}`, NOTIFICATION);
      act(() => connectivity.setIsOnline(false));
      act(() => connectivity.setIsOnline(true));
      await advanceTime();
      expect(push.displayedMessages).toEqual(expectedMessages);
    },
  );

  test('a notification names the cause and opens the stock', async () => {
    const { navigation } = await renderScreen('Inbox', INBOX);
    await pressButton(/^Hanul, score 85, down 7, .* · The price moved$/);
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'StockDetail',
      params: { code: CODE },
    });
  });

  test('a digest opens its report in the language of the app, with push denied', async () => {
    await renderScreen('Digests', {
      ...PRO,
      documents: buildDigestDocument('English'),
      preferences: { language: 'ko' },
      prepare: ({ push }) => push.setPermission('denied'),
    });
    await pressButton(/^11월 23일 – 11월 27일 리포트, 상승 1/);
    expect(screen.getByText('한국어 리포트')).toBeOnTheScreen();
  });

  test('a report shows escaped outside text literally', async () => {
    await renderReport(
      String.raw`A\&amp\;B \<b\> \*x\* \[x\]\(y\) \| 1\~2 3\~4 <i>raw</i> www.example.com`,
    );
    expect(
      screen.getByText('A&amp;B <b> *x* [x](y) | 1~2 3~4 <i>raw</i> www.example.com'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });

  test.each([
    ['yukgak://stock/BRK.B', 'StockDetail'],
    ['https://filings.example/1', 'Document'],
    ['tel:0000', 'Report'],
  ])('a report link to %s leads to %s', async (url, expectedRouteName) => {
    const { navigation } = await renderReport(`- See [Target](${url})`);
    fireEvent.press(screen.getByText('Target'));
    await advanceTime();
    expect(navigation.getCurrentRoute()?.name).toBe(expectedRouteName);
  });

  test('a report shows an escaped name inside a link literally', async () => {
    await renderReport(String.raw`### [\[x\]\(y\) \*KT\&G\*](yukgak://stock/033780)`);
    expect(screen.getByRole('link', { name: '[x](y) *KT&G*' })).toBeOnTheScreen();
  });

  test('a report colours its changes by the colour mode', async () => {
    await renderReport('## Week\n\n- Close ▲3.2%, flow ▼₩1.2T');
    const { up, down } = getColors('light', 'kr');
    expect(screen.getByText('▲3.2%')).toHaveStyle({ color: up });
    expect(screen.getByText('▼₩1.2T')).toHaveStyle({ color: down });
  });

  test('a week without a report says so', async () => {
    await renderScreen('Report', { ...PRO, params: { weekOf: '2026-01-05' } });
    expect(screen.getByText('No report for this week')).toBeOnTheScreen();
  });
});
