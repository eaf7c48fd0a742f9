import { getSignChange, type SignChange } from '@yukgak/domain/signChange';
import {
  getDebtRatio,
  getProfit,
  getRevenueGrowth,
  getTrailingNetIncome,
  sampleRecentQuarters,
  type Statements,
} from '../facts/statements';
import {
  describeProfitRevision,
  describeSurprise,
  describeTargetDistance,
  describeTargetRevision,
} from './analystWording';
import type { Finding, Observation, Wording } from './finding';
import { describeLowMultiple, describePriceBelowAverage, describeVolatility } from './priceWording';
import {
  describeDebt,
  describeProfitability,
  describeProfitGrowth,
  describeRevenueAcceleration,
  describeRevenueGrowth,
  describeSignChange,
  describeSteadyProfit,
  describeTrailingLoss,
  getProfitGrowth,
} from './statementWording';

const MINIMUM_REVISION = 0.01;
const MINIMUM_SURPRISE = 0.02;
const MINIMUM_GROWTH = 0.1;
const MAXIMUM_LOW_PER = 20;
const MAXIMUM_LOW_PBR = 1.5;

function describeFourWeekRevision(observation: Observation): Wording {
  return describeProfitRevision(observation, observation.facts.estimates?.forwardOver4Weeks, 4);
}

function hasUnbrokenQuarters(statements: Statements): boolean {
  return sampleRecentQuarters(statements, getProfit).every(
    (profit, quarterIndex) => profit === getProfit(statements, quarterIndex),
  );
}

/** A change of sign is notable at any percentile on its own side of the median. */
function createSignChangeFinding(signChange: SignChange): Finding {
  return {
    metricId: 'standardizedSurprise',
    tag: signChange,
    percentileLimit: 50,
    holds: ({ facts: { statements } }) =>
      getSignChange(getProfit(statements, 4), getProfit(statements, 0)) === signChange,
    describe: (observation) => describeSignChange(observation, signChange),
  };
}

export const STRENGTHS: Finding[] = [
  {
    metricId: 'profitRevision4w',
    tag: 'estimatesUp',
    holds: ({ value }) => value > MINIMUM_REVISION,
    describe: describeFourWeekRevision,
  },
  {
    metricId: 'profitRevision12w',
    tag: null,
    // An older rise is no strength once it has begun to reverse.
    holds: ({ value, facts: { estimates } }) =>
      value > MINIMUM_REVISION &&
      estimates !== undefined &&
      !(estimates.forwardOver4Weeks.later < estimates.forwardOver4Weeks.earlier),
    describe: (observation) =>
      describeProfitRevision(observation, observation.facts.estimates?.forwardOver12Weeks, 12),
  },
  {
    metricId: 'targetRevision4w',
    tag: 'targetUp',
    holds: ({ value }) => value > MINIMUM_REVISION,
    describe: describeTargetRevision,
  },
  {
    metricId: 'profitSurprise',
    tag: 'earningsBeat',
    holds: ({ value }) => value > MINIMUM_SURPRISE,
    describe: describeSurprise,
  },
  {
    metricId: 'revenueGrowth',
    tag: 'revenueGrowth',
    holds: ({ value }) => value >= MINIMUM_GROWTH,
    describe: describeRevenueGrowth,
  },
  {
    metricId: 'revenueAcceleration',
    tag: 'growthAccelerating',
    holds: ({ value, facts }) => value >= 0.02 && getRevenueGrowth(facts.statements, 0) >= 0.02,
    describe: describeRevenueAcceleration,
  },
  {
    metricId: 'profitAcceleration',
    tag: 'growthAccelerating',
    holds: ({ value, facts }) => value > 0 && getProfitGrowth(facts) >= MINIMUM_GROWTH,
    describe: describeProfitGrowth,
  },
  {
    metricId: 'standardizedSurprise',
    tag: null,
    holds: ({ facts }) => getProfitGrowth(facts) >= MINIMUM_GROWTH,
    describe: describeProfitGrowth,
  },
  createSignChangeFinding('turnedProfitable'),
  createSignChangeFinding('lossNarrowed'),
  {
    metricId: 'trailingEarningsYield',
    tag: 'lowPer',
    holds: ({ value }) => value >= 1 / MAXIMUM_LOW_PER,
    describe: (observation) => describeLowMultiple(observation, 'per'),
  },
  {
    metricId: 'forwardEarningsYield',
    tag: null,
    holds: ({ value }) => value >= 1 / MAXIMUM_LOW_PER,
    describe: (observation) => describeLowMultiple(observation, 'forwardPer'),
  },
  {
    metricId: 'bookYield',
    tag: 'lowPbr',
    holds: ({ value }) => value >= 1 / MAXIMUM_LOW_PBR,
    describe: (observation) => describeLowMultiple(observation, 'pbr'),
  },
  {
    metricId: 'equityRatio',
    tag: 'lowDebt',
    holds: ({ facts }) => getDebtRatio(facts.statements) < 1,
    describe: (observation) => describeDebt(observation, 'low'),
  },
  {
    metricId: 'profitability',
    tag: 'highProfitability',
    holds: ({ value }) => value >= 0.05,
    describe: describeProfitability,
  },
  {
    metricId: 'profitableQuarterRatio',
    tag: 'steadyProfit',
    // Most of the pool ties at the maximum, which holds its percentile near the median.
    percentileLimit: 50,
    holds: ({ value, facts }) => value === 1 && hasUnbrokenQuarters(facts.statements),
    describe: describeSteadyProfit,
  },
  {
    metricId: 'targetUpside',
    tag: 'belowTarget',
    holds: ({ value }) => value >= 0.1,
    describe: describeTargetDistance,
  },
  {
    metricId: 'priceToAverage',
    tag: null,
    holds: ({ value }) => value <= 0.95,
    describe: describePriceBelowAverage,
  },
  {
    metricId: 'volatility',
    tag: 'lowVolatility',
    holds: ({ value }) => value <= 0.025,
    describe: (observation) => describeVolatility(observation, 'low'),
  },
];

export const WARNINGS: Finding[] = [
  {
    metricId: 'profitRevision4w',
    tag: 'estimatesDown',
    holds: ({ value }) => value < -MINIMUM_REVISION,
    describe: describeFourWeekRevision,
  },
  {
    metricId: 'targetRevision4w',
    tag: null,
    holds: ({ value }) => value < -MINIMUM_REVISION,
    describe: describeTargetRevision,
  },
  {
    metricId: 'profitSurprise',
    tag: 'earningsMiss',
    holds: ({ value }) => value < -MINIMUM_SURPRISE,
    describe: describeSurprise,
  },
  {
    metricId: 'revenueGrowth',
    tag: 'revenueDecline',
    holds: ({ value }) => value <= -0.02,
    describe: describeRevenueGrowth,
  },
  {
    metricId: 'standardizedSurprise',
    tag: null,
    holds: ({ facts }) => getProfitGrowth(facts) <= -MINIMUM_GROWTH,
    describe: describeProfitGrowth,
  },
  createSignChangeFinding('turnedLoss'),
  createSignChangeFinding('lossWidened'),
  {
    metricId: 'profitability',
    tag: 'lossMaking',
    percentileLimit: 50,
    holds: ({ facts }) => getTrailingNetIncome(facts.statements) < 0,
    describe: describeTrailingLoss,
  },
  {
    metricId: 'equityRatio',
    tag: 'highDebt',
    holds: ({ facts }) => getDebtRatio(facts.statements) >= 2,
    describe: (observation) => describeDebt(observation, 'high'),
  },
  {
    metricId: 'volatility',
    tag: 'highVolatility',
    percentileLimit: 15,
    holds: ({ value }) => value >= 0.035,
    describe: (observation) => describeVolatility(observation, 'high'),
  },
];
