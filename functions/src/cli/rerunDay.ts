import { REGIONS, type Region } from '@yukgak/domain/markets';
import { Command, Option } from 'commander';
import { getFirestore } from 'firebase-admin/firestore';
import { KOREAN_PIPELINE } from '../ingest/korea/koreanPipeline';
import { requestRerun, type RerunRequest } from '../ingest/requestRerun';
import { US_PIPELINE } from '../ingest/us/usPipeline';
import { connectToProject } from './connectToProject';
import { parseDateOption } from './parseDateOption';
import { runCommand } from './runCommand';

const PIPELINES = { KR: KOREAN_PIPELINE, US: US_PIPELINE };

interface RerunOptions extends RerunRequest {
  project: string;
  region: Region;
}

async function rerunDay({ project, region, ...request }: RerunOptions): Promise<void> {
  const firestore = getFirestore(connectToProject(project));
  await requestRerun({ firestore, clock: Date.now }, PIPELINES[region], request);
  console.log(`The next ${region} invocation, within 10 minutes, starts again at ${request.date}.`);
}

await runCommand(
  new Command('rerun-day')
    .description('Makes the deployed pipeline score a day, and every later one, again.')
    .requiredOption('--project <id>', 'the Firebase project')
    .requiredOption('--date <date>', 'the trading date', parseDateOption)
    .addOption(new Option('--region <region>', 'the market').choices(REGIONS).default('KR'))
    .option('--refetch', "fetch the date's inputs again, where the sources still have them", false)
    .action(rerunDay),
);
