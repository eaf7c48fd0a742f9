import type { DailyScore } from '@yukgak/domain/documents/scores';
import { METRICS } from '@yukgak/domain/metrics';
import { PART_NAMES } from '@yukgak/domain/partNames';
import { PART_IDS, type PartId } from '@yukgak/domain/parts';
import type { TagId } from '@yukgak/domain/tags';
import { compact, uniq } from 'es-toolkit';
import { listRiskFlags } from '../eligibility';
import { isRankedInGroup, listImputedParts, type PoolDistributions } from '../poolDistributions';
import type { RatedStock } from '../rankMarket';
import type { Finding, Observation, Text, Wording } from './finding';
import { STRENGTHS, WARNINGS } from './findings';

type Explanation = Pick<
  DailyScore,
  'summary' | 'summaryKo' | 'shortSummary' | 'shortSummaryKo' | 'tags'
>;

interface SupportedFinding {
  finding: Finding;
  observation: Observation;
  /** How extreme the metric and its part are. The metric's weight breaks a near tie. */
  priority: number;
}

const MAXIMUM_TAG_COUNT = 4;
const RESERVED_WARNING_COUNT = 2;
const WEAK_PART_LIMIT = 30;
/** Below this total, a card leads with a warning. */
const LOW_TOTAL_LIMIT = 40;
const MAXIMUM_SHORT_LENGTH = { en: 34, ko: 22 };
const FINDING_KINDS = {
  strength: { findings: STRENGTHS, direction: 1, percentileLimit: 70 },
  warning: { findings: WARNINGS, direction: -1, percentileLimit: 30 },
};

/** The highest priority comes first. */
function listFindings(
  kind: keyof typeof FINDING_KINDS,
  stock: RatedStock,
  distributions: PoolDistributions,
): SupportedFinding[] {
  const { findings, direction, percentileLimit } = FINDING_KINDS[kind];
  const supported: SupportedFinding[] = [];
  for (const finding of findings) {
    const { metricId } = finding;
    const value = stock.values[metricId];
    const percentile = stock.percentiles[metricId];
    if (Number.isNaN(value)) continue;
    if (direction * (percentile - (finding.percentileLimit ?? percentileLimit)) < 0) continue;
    const observation = {
      value,
      facts: stock.facts,
      isRankedInGroup: () => isRankedInGroup(metricId, stock, distributions),
    };
    if (!finding.isSupported(observation)) continue;
    const { part, weight } = METRICS[metricId];
    const priority = direction * (percentile + stock.parts[part]) + weight / 5;
    supported.push({ finding, observation, priority });
  }
  return supported.sort((entry, other) => other.priority - entry.priority);
}

function describeFinding({ finding, observation }: SupportedFinding): Wording {
  return finding.createWording(observation);
}

function fitsCard({ short }: Wording): boolean {
  return short.en.length <= MAXIMUM_SHORT_LENGTH.en && short.ko.length <= MAXIMUM_SHORT_LENGTH.ko;
}

function listTags(entries: SupportedFinding[]): TagId[] {
  return uniq(compact(entries.map(({ finding }) => finding.tag)));
}

function selectTags(
  stock: RatedStock,
  strengths: SupportedFinding[],
  warnings: SupportedFinding[],
): TagId[] {
  const warningTags = [...listRiskFlags(stock.facts), ...listTags(warnings)];
  const strengthLimit = MAXIMUM_TAG_COUNT - Math.min(RESERVED_WARNING_COUNT, warningTags.length);
  return [...listTags(strengths).slice(0, strengthLimit), ...warningTags].slice(
    0,
    MAXIMUM_TAG_COUNT,
  );
}

function describeWeakestPart({ parts }: RatedStock): Text | undefined {
  const partId = PART_IDS.reduce<PartId>(
    (lowest, id) => (parts[id] < parts[lowest] ? id : lowest),
    PART_IDS[0],
  );
  if (parts[partId] >= WEAK_PART_LIMIT) return undefined;
  const name = PART_NAMES[partId];
  return {
    en: `The weakest part is ${name.en.toLowerCase()}, at ${parts[partId]}.`,
    ko: `${name.ko} 항목은 ${parts[partId]}점으로 가장 낮아요.`,
  };
}

/** For a stock without a supported finding, or whose figure is too long for a card. */
function describeHighestPart(stock: RatedStock): Wording {
  const { parts, values } = stock;
  const imputedParts = listImputedParts(values);
  const partId = PART_IDS.filter((id) => !imputedParts.includes(id)).reduce((highest, id) =>
    parts[id] > parts[highest] ? id : highest,
  );
  const name = PART_NAMES[partId];
  return {
    sentence: {
      en: `No single figure stands out, and ${name.en.toLowerCase()} scores highest, at ${parts[partId]}.`,
      ko: `두드러진 지표는 없고, ${name.ko} 항목이 ${parts[partId]}점으로 가장 높아요.`,
    },
    short: { en: `${name.en} scores ${parts[partId]}`, ko: `${name.ko} ${parts[partId]}점` },
  };
}

/** The next strength that says something new: it belongs to another part and uses other wording. */
function findSupportingStrength([first, ...others]: SupportedFinding[]):
  SupportedFinding | undefined {
  if (!first) return undefined;
  return others.find(
    ({ finding }) =>
      METRICS[finding.metricId].part !== METRICS[first.finding.metricId].part &&
      finding.createWording !== first.finding.createWording,
  );
}

/** The strongest fact with its number, then the weakest part if it is weak, or else a second fact. */
export function explainScore(stock: RatedStock, distributions: PoolDistributions): Explanation {
  const strengths = listFindings('strength', stock, distributions);
  const warnings = listFindings('warning', stock, distributions);
  const [topWarning] = warnings;
  const leadingFinding = strengths[0] ?? topWarning;
  const lead = leadingFinding ? describeFinding(leadingFinding) : describeHighestPart(stock);
  const cardLead = topWarning && stock.total < LOW_TOTAL_LIMIT ? describeFinding(topWarning) : lead;
  const { short } = fitsCard(cardLead) ? cardLead : describeHighestPart(stock);

  const supportingStrength = findSupportingStrength(strengths);
  const followUp =
    describeWeakestPart(stock) ??
    (supportingStrength && describeFinding(supportingStrength).sentence);
  const sentences = compact([lead.sentence, followUp]);
  return {
    summary: sentences.map((sentence) => sentence.en).join(' '),
    summaryKo: sentences.map((sentence) => sentence.ko).join(' '),
    shortSummary: short.en,
    shortSummaryKo: short.ko,
    tags: selectTags(stock, strengths, warnings),
  };
}
