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
    isSupported: ({ facts: { statements } }) =>
      getSignChange(getProfit(statements, 4), getProfit(statements, 0)) === signChange,
    createWording: (observation) => describeSignChange(observation, signChange),
  };
}

export const STRENGTHS: Finding[] = [
  {
    metricId: 'profitRevision4w',
    tag: 'estimatesUp',
    isSupported: ({ value }) => value > MINIMUM_REVISION,
    createWording: describeFourWeekRevision,
  },
  {
    metricId: 'profitRevision12w',
    tag: null,
    // An older rise is no strength once it has begun to reverse.
    isSupported: ({ value, facts: { estimates } }) =>
      value > MINIMUM_REVISION &&
      estimates !== undefined &&
      !(estimates.forwardOver4Weeks.later < estimates.forwardOver4Weeks.earlier),
    createWording: (observation) =>
      describeProfitRevision(observation, observation.facts.estimates?.forwardOver12Weeks, 12),
  },
  {
    metricId: 'targetRevision4w',
    tag: 'targetUp',
    isSupported: ({ value }) => value > MINIMUM_REVISION,
    createWording: describeTargetRevision,
  },
  {
    metricId: 'profitSurprise',
    tag: 'earningsBeat',
    isSupported: ({ value }) => value > MINIMUM_SURPRISE,
    createWording: describeSurprise,
  },
  {
    metricId: 'revenueGrowth',
    tag: 'revenueGrowth',
    isSupported: ({ value }) => value >= MINIMUM_GROWTH,
    createWording: describeRevenueGrowth,
  },
  {
    metricId: 'revenueAcceleration',
    tag: 'growthAccelerating',
    isSupported: ({ value, facts }) =>
      value >= 0.02 && getRevenueGrowth(facts.statements, 0) >= 0.02,
    createWording: describeRevenueAcceleration,
  },
  {
    metricId: 'profitAcceleration',
    tag: 'growthAccelerating',
    // Beside a fall in revenue, the tag would contradict `revenueDecline`.
    isSupported: ({ value, facts }) =>
      value > 0 &&
      getProfitGrowth(facts) >= MINIMUM_GROWTH &&
      !(getRevenueGrowth(facts.statements, 0) < 0),
    createWording: describeProfitGrowth,
  },
  {
    metricId: 'standardizedSurprise',
    tag: null,
    isSupported: ({ facts }) => getProfitGrowth(facts) >= MINIMUM_GROWTH,
    createWording: describeProfitGrowth,
  },
  createSignChangeFinding('turnedProfitable'),
  createSignChangeFinding('lossNarrowed'),
  {
    metricId: 'trailingEarningsYield',
    tag: 'lowPer',
    isSupported: ({ value }) => value >= 1 / MAXIMUM_LOW_PER,
    createWording: (observation) => describeLowMultiple(observation, 'per'),
  },
  {
    metricId: 'forwardEarningsYield',
    tag: null,
    isSupported: ({ value }) => value >= 1 / MAXIMUM_LOW_PER,
    createWording: (observation) => describeLowMultiple(observation, 'forwardPer'),
  },
  {
    metricId: 'bookYield',
    tag: 'lowPbr',
    isSupported: ({ value }) => value >= 1 / MAXIMUM_LOW_PBR,
    createWording: (observation) => describeLowMultiple(observation, 'pbr'),
  },
  {
    metricId: 'equityRatio',
    tag: 'lowDebt',
    isSupported: ({ facts }) => getDebtRatio(facts.statements) < 1,
    createWording: (observation) => describeDebt(observation, 'low'),
  },
  {
    metricId: 'profitability',
    tag: 'highProfitability',
    isSupported: ({ value }) => value >= 0.05,
    createWording: describeProfitability,
  },
  {
    metricId: 'profitableQuarterRatio',
    tag: 'steadyProfit',
    // Most of the pool ties at the maximum, which holds its percentile near the median.
    percentileLimit: 50,
    isSupported: ({ value, facts }) => value === 1 && hasUnbrokenQuarters(facts.statements),
    createWording: describeSteadyProfit,
  },
  {
    metricId: 'targetUpside',
    tag: 'belowTarget',
    isSupported: ({ value }) => value >= 0.1,
    createWording: describeTargetDistance,
  },
  {
    metricId: 'priceToAverage',
    tag: null,
    isSupported: ({ value }) => value <= 0.95,
    createWording: describePriceBelowAverage,
  },
  {
    metricId: 'volatility',
    tag: 'lowVolatility',
    isSupported: ({ value }) => value <= 0.025,
    createWording: (observation) => describeVolatility(observation, 'low'),
  },
];

export const WARNINGS: Finding[] = [
  {
    metricId: 'profitRevision4w',
    tag: 'estimatesDown',
    isSupported: ({ value }) => value < -MINIMUM_REVISION,
    createWording: describeFourWeekRevision,
  },
  {
    metricId: 'targetRevision4w',
    tag: null,
    isSupported: ({ value }) => value < -MINIMUM_REVISION,
    createWording: describeTargetRevision,
  },
  {
    metricId: 'profitSurprise',
    tag: 'earningsMiss',
    isSupported: ({ value }) => value < -MINIMUM_SURPRISE,
    createWording: describeSurprise,
  },
  {
    metricId: 'revenueGrowth',
    tag: 'revenueDecline',
    isSupported: ({ value }) => value <= -0.02,
    createWording: describeRevenueGrowth,
  },
  {
    metricId: 'standardizedSurprise',
    tag: null,
    isSupported: ({ facts }) => getProfitGrowth(facts) <= -MINIMUM_GROWTH,
    createWording: describeProfitGrowth,
  },
  createSignChangeFinding('turnedLoss'),
  createSignChangeFinding('lossWidened'),
  {
    metricId: 'profitability',
    tag: 'lossMaking',
    percentileLimit: 50,
    isSupported: ({ facts }) => getTrailingNetIncome(facts.statements) < 0,
    createWording: describeTrailingLoss,
  },
  {
    metricId: 'equityRatio',
    tag: 'highDebt',
    isSupported: ({ facts }) => getDebtRatio(facts.statements) >= 2,
    createWording: (observation) => describeDebt(observation, 'high'),
  },
  {
    metricId: 'volatility',
    tag: 'highVolatility',
    percentileLimit: 15,
    isSupported: ({ value }) => value >= 0.035,
    createWording: (observation) => describeVolatility(observation, 'high'),
  },
];
