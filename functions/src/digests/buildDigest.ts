import type { Digest, InboxNotification } from '@yukgak/domain/documents/users';
import { ascending } from 'd3-array';
import { compact } from 'es-toolkit';
import type { MarketWeek } from './marketWeek';
import { describeWatchlistWeek, writeReport } from './report/writeReport';
import { getWeeklyDelta, type StockWeek } from './stockWeeks';

/** The largest change first; stocks without one come last. */
function listWatchedStocks(week: MarketWeek, watchedCodes: string[]): StockWeek[] {
  const getMagnitude = (stock: StockWeek): number => {
    const delta = getWeeklyDelta(stock);
    return delta === null ? -1 : Math.abs(delta);
  };
  return compact(watchedCodes.map((code) => week.stocks.get(code))).sort(
    (stock, other) =>
      getMagnitude(other) - getMagnitude(stock) || ascending(stock.code, other.code),
  );
}

export function buildDigest(
  week: MarketWeek,
  { uid, watchedCodes, createdAt }: { uid: string; watchedCodes: string[]; createdAt: string },
): { digest: Digest; notification: InboxNotification } {
  const { weekOf, endDate } = week;
  const watched = listWatchedStocks(week, watchedCodes);
  return {
    digest: {
      userId: uid,
      weekOf,
      endDate,
      items: watched.flatMap(({ code, name, nameKo, startScore, endScore }) =>
        startScore && endScore
          ? { code, name, nameKo, from: startScore.total, to: endScore.total }
          : [],
      ),
      reportMd: writeReport({ week, watched, language: 'en' }),
      reportMdKo: writeReport({ week, watched, language: 'ko' }),
    },
    notification: {
      kind: 'digest',
      weekOf,
      date: endDate,
      createdAt,
      title: 'Your weekly report is ready',
      titleKo: '주간 리포트가 도착했어요',
      body: describeWatchlistWeek(watched, 'en'),
      bodyKo: describeWatchlistWeek(watched, 'ko'),
    },
  };
}
