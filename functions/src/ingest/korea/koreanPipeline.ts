import { isTradingDay } from '@yukgak/domain/calendar';
import type { IsoDate } from '@yukgak/domain/dates';
import type { Security } from '../../sources/marketHistory';
import { syncMarketFlows, syncStockFlows } from '../feeds/syncFlows';
import { syncNews } from '../feeds/syncStockFeed';
import { isListed, readPreviousSecurities } from '../inputs/securities';
import { buildDigests } from '../notificationTasks';
import type { Collection, RegionPipeline } from '../regionPipeline';
import { createRotation, WEEKLY_ROTATION_PERIOD } from '../rotation';
import type { DayRun, Run } from '../run';
import type { StepResult } from '../stockStep';
import { collectAnnouncements, collectConsensus } from './consensusSteps';
import {
  ensurePrices,
  ensureSecurities,
  hasLaterPrices,
  loadExchangeHistory,
} from './exchangeSteps';
import { ensureIndicators, loadKospiHistory } from './indicators';
import { ensureIndustries } from './industries';
import { getDueTime, getExpiryTime, getReleaseTime, getStartTime } from './koreanSchedule';
import {
  collectPerShareFigures,
  collectReports,
  ensureResultFilings,
  fetchKoreanFilings,
} from './statementSteps';

async function loadHistory(run: Run, endDate: IsoDate): Promise<void> {
  const lastTradingDate = await loadExchangeHistory(run, endDate);
  await loadKospiHistory(run, lastTradingDate);
  await ensureIndicators(run, lastTradingDate);
}

function selectCompanies(securities: Security[]): Security[] {
  return securities.filter((security) => security.kind === 'commonShare' && isListed(security));
}

/** Needs neither the exchange nor the filings system, so their failures lose no consensus. */
async function collectCurrentOnlyInputs(day: DayRun): Promise<StepResult[]> {
  const { securities } = await readPreviousSecurities(day);
  const isInRotation = createRotation(day, WEEKLY_ROTATION_PERIOD);
  return collectConsensus(day, selectCompanies(securities), isInRotation);
}

/**
 * Everything that does not come from the exchange, for the previous day's companies: a new listing
 * has no score for 20 sessions.
 */
async function collectCompanyInputs(day: DayRun): Promise<StepResult[]> {
  const { previousDate, securities } = await readPreviousSecurities(day);
  if (!previousDate) throw new Error(`No securities are stored before ${day.date}`);
  const companies = selectCompanies(securities);
  const filerCodes = new Set(
    (await ensureResultFilings(day, previousDate)).map(({ code }) => code),
  );
  // The portal and the provider update their tables up to days after a filing; the rotation finds that.
  const isInRotation = createRotation(day, WEEKLY_ROTATION_PERIOD);
  const isRefreshDue = (code: string): boolean =>
    filerCodes.has(code) || (day.isCurrent && isInRotation(code));

  await ensureIndustries(day);
  return [
    ...(await collectConsensus(day, companies, isRefreshDue)),
    await collectAnnouncements(day, companies, isRefreshDue),
    await collectReports(day, companies),
    await collectPerShareFigures(day, companies, isRefreshDue),
  ];
}

/** Does the slow work in the two hours before the exchange's release. */
async function prepareDay(day: DayRun): Promise<void> {
  const { lease, date } = day;
  if (!isTradingDay('KR', date) || lease.checkpoint.preparedDate === date) return;
  const results = await collectCompanyInputs(day);
  if (results.every(({ pendingCount }) => pendingCount === 0)) {
    await lease.saveCheckpoint({ preparedDate: date });
  }
}

async function collectInputs(day: DayRun): Promise<Collection> {
  const { clock, date } = day;
  if (clock() < getReleaseTime(date)) await prepareDay(day);
  if (clock() < getReleaseTime(date)) return 'unreleased';

  const { securities } = await readPreviousSecurities(day);
  const pricedCodes = await ensurePrices(day, date, securities.filter(isListed).length);
  if (!pricedCodes) {
    return !isTradingDay('KR', date) || (await hasLaterPrices(day, date)) ? 'closed' : 'unreleased';
  }
  const results = await collectCompanyInputs(day);
  await ensureSecurities(day, pricedCodes);
  await ensureIndicators(day, date);
  return results;
}

export const KOREAN_PIPELINE: RegionPipeline = {
  region: 'KR',
  getStartTime,
  getDueTime,
  getExpiryTime,
  loadHistory,
  collectInputs,
  collectCurrentOnlyInputs,
  fetchFilings: fetchKoreanFilings,
  followUpTasks: {
    marketFlows: syncMarketFlows,
    news: (run) => syncNews(run, run.providers.portal.fetchNews),
    stockFlows: syncStockFlows,
    // Korea releases a week's last day after the US does.
    digests: buildDigests,
  },
};
