import { CHANGE_CAUSE_NAMES } from '@yukgak/domain/changeCauseNames';
import type { IsoDate } from '@yukgak/domain/dates';
import type { ScoreDelta } from '@yukgak/domain/documents/scores';
import type { AlertedChange, InboxNotification } from '@yukgak/domain/documents/users';
import { formatNumber } from '@yukgak/domain/format';
import type { Language, Region } from '@yukgak/domain/markets';
import { PART_NAMES } from '@yukgak/domain/partNames';
import { ascending, greatest } from 'd3-array';

/** Keeps a batch of notifications within the size of one transaction. */
const MAXIMUM_STORED_CHANGE_COUNT = 100;
const MAXIMUM_NAMED_CHANGE_COUNT = 3;

/** Null for a delta without contributions, which the engine never publishes. */
export function toAlertedChange(scoreDelta: ScoreDelta): AlertedChange | null {
  const { code, name, nameKo, total, delta, contributions } = scoreDelta;
  const largest = greatest(contributions, ({ hundredths }) => Math.sign(delta) * hundredths);
  return largest
    ? { code, name, nameKo, total, delta, part: largest.part, cause: largest.cause }
    : null;
}

function describeCause({ part, cause }: AlertedChange, language: Language): string {
  return `${PART_NAMES[part][language]}: ${CHANGE_CAUSE_NAMES[cause][language]}`;
}

function describeSingleChange(
  change: AlertedChange,
  language: Language,
): { title: string; body: string } {
  const { name, nameKo, total, delta } = change;
  const points = Math.abs(delta);
  const title =
    language === 'ko'
      ? `${nameKo} ${points}점 ${delta > 0 ? '올라' : '내려'} ${total}점`
      : `${name} ${delta > 0 ? 'rose' : 'fell'} ${points} ${points === 1 ? 'point' : 'points'} to ${total}`;
  return { title, body: describeCause(change, language) };
}

function describeChanges(
  changes: AlertedChange[],
  language: Language,
): { title: string; body: string } {
  const [first] = changes;
  if (first && changes.length === 1) return describeSingleChange(first, language);

  const isKorean = language === 'ko';
  const lines = changes.slice(0, MAXIMUM_NAMED_CHANGE_COUNT).map((change) => {
    const delta = formatNumber(change.delta, { isSigned: true });
    const cause = CHANGE_CAUSE_NAMES[change.cause][language];
    return `${isKorean ? change.nameKo : change.name} ${change.total} (${delta}) · ${cause}`;
  });
  const otherCount = changes.length - lines.length;
  if (otherCount > 0) lines.push(isKorean ? `외 ${otherCount}개 종목` : `and ${otherCount} more`);
  return {
    title: isKorean
      ? `${changes.length}개 종목의 점수가 바뀌었어요`
      : `${changes.length} scores changed`,
    body: lines.join('\n'),
  };
}

/** One notification for all of a user's changes, the largest first. */
export function buildScoreNotification(
  unorderedChanges: AlertedChange[],
  { region, date, createdAt }: { region: Region; date: IsoDate; createdAt: string },
): InboxNotification {
  const changes = unorderedChanges.toSorted(
    (change, other) =>
      Math.abs(other.delta) - Math.abs(change.delta) || ascending(change.code, other.code),
  );
  const english = describeChanges(changes, 'en');
  const korean = describeChanges(changes, 'ko');
  return {
    kind: 'scoreChange',
    region,
    date,
    createdAt,
    title: english.title,
    titleKo: korean.title,
    body: english.body,
    bodyKo: korean.body,
    changes: changes.slice(0, MAXIMUM_STORED_CHANGE_COUNT),
  };
}
