import { FUNCTIONS_REGION } from '@yukgak/domain/markets';
import { millisecondsInSecond } from 'date-fns/constants';
import {
  onSchedule,
  type ScheduleFunction,
  type ScheduleOptions,
} from 'firebase-functions/scheduler';
import { KOREAN_PIPELINE } from './korea/koreanPipeline';
import { SOURCE_SECRETS } from './productionProviders';
import type { PipelineDependencies } from './run';
import { runPipeline, TIMEOUT } from './runPipeline';
import { US_PIPELINE } from './us/usPipeline';

/** An invocation with nothing to do costs a few reads. The next one is the retry of a failed one. */
const SCHEDULE_OPTIONS: ScheduleOptions = {
  schedule: '*/10 * * * *',
  timeZone: 'Asia/Seoul',
  region: FUNCTIONS_REGION,
  memory: '1GiB',
  timeoutSeconds: TIMEOUT / millisecondsInSecond,
  secrets: Object.values(SOURCE_SECRETS),
};

export function createScheduledFunctions(
  dependencies: PipelineDependencies,
): Record<'runKoreanPipeline' | 'runUsPipeline', ScheduleFunction> {
  return {
    runKoreanPipeline: onSchedule(SCHEDULE_OPTIONS, () =>
      runPipeline(dependencies, KOREAN_PIPELINE),
    ),
    runUsPipeline: onSchedule(SCHEDULE_OPTIONS, () => runPipeline(dependencies, US_PIPELINE)),
  };
}
