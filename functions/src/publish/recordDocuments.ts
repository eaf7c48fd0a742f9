import type { ScoreDelta } from '@yukgak/domain/documents/scores';
import { hasCurrentScore, type ScoredDay } from '../scoring/scoredDay';
import { createWrite, type DocumentWrite } from './documentWrites';

function listScoreDeltas({ stocks, region, date }: ScoredDay): ScoreDelta[] {
  return stocks
    .filter(hasCurrentScore)
    .flatMap(({ code, name, nameKo, score: { total }, change, moverRank }) =>
      change && change.delta !== 0
        ? { code, name, nameKo, region, date, total, moverRank, ...change }
        : [],
    );
}

/** The documents that belong to one date and that no later date replaces. */
export function buildRecordWrites(day: ScoredDay): DocumentWrite[] {
  const { date, marketIndex } = day;
  return [
    ...day.stocks
      .filter(hasCurrentScore)
      .map(({ code, score }) => createWrite('dailyScores', `${code}_${date}`, score)),
    ...listScoreDeltas(day).map((delta) =>
      createWrite('scoreDeltas', `${delta.code}_${date}`, delta),
    ),
    ...(marketIndex ? [createWrite('marketIndex', date, marketIndex)] : []),
  ];
}

export function buildRevisionWrites(day: ScoredDay): DocumentWrite[] {
  return day.revisions.map((revision) =>
    createWrite('revisions', `${revision.code}_${revision.weekOf}`, revision),
  );
}
