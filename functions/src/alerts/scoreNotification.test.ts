import type { AlertedChange } from '@yukgak/domain/documents/users';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { buildScoreNotification, toAlertedChange } from './scoreNotification';

const DAY = { region: 'KR', date: '2026-11-30', createdAt: '2026-12-01T00:00:00.000Z' } as const;

function buildChange(code: string, delta: number): AlertedChange {
  return {
    code,
    name: code,
    nameKo: `${code}전자`,
    total: 60,
    delta,
    part: 'consensus',
    cause: 'estimateChange',
  };
}

it('names the stock, the part and the cause of a single change', () => {
  expect(buildScoreNotification([buildChange('A', -7)], DAY)).toMatchObject({
    title: 'A fell 7 points to 60',
    titleKo: 'A전자 7점 내려 60점',
    body: 'Consensus: Analysts changed estimates',
    bodyKo: '컨센서스: 애널리스트 추정치 변경',
  });
});

it('names the three largest of several changes', () => {
  const changes = [
    buildChange('A', 5),
    buildChange('B', -9),
    buildChange('C', 6),
    buildChange('D', 7),
  ];
  const notification = buildScoreNotification(changes, DAY);
  expect(notification.body.split('\n')).toEqual([
    'B 60 (-9) · Analysts changed estimates',
    'D 60 (+7) · Analysts changed estimates',
    'C 60 (+6) · Analysts changed estimates',
    'and 1 more',
  ]);
});

it('stores at most 100 changes, and counts all', () => {
  const notification = buildScoreNotification(
    range(300).map((index) => buildChange(`${index}`, 5)),
    DAY,
  );
  expect(notification).toMatchObject({ title: '300 scores changed', changes: { length: 100 } });
});

it('takes the cause from the largest contribution in the direction of the change', () => {
  const change = toAlertedChange({
    ...buildChange('A', 5),
    ...DAY,
    previousDate: '2026-11-27',
    moverRank: null,
    roundingHundredths: 0,
    contributions: [
      { part: 'priceAppeal', hundredths: -600, cause: 'priceChange', report: null },
      { part: 'valueGap', hundredths: 560, cause: 'newReport', report: null },
      { part: 'qAccel', hundredths: 540, cause: 'peerChange', report: null },
    ],
  });
  expect(change).toMatchObject({ part: 'valueGap', cause: 'newReport' });
});
