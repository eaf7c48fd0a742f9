import { HISTORY_START_DATE } from '@yukgak/domain/calendar';
import { getKoreanDate, type IsoDate } from '@yukgak/domain/dates';
import { Command, InvalidArgumentError } from 'commander';
import { getFirestore } from 'firebase-admin/firestore';
import { importHistory } from '../publish/importHistory';
import { updateAccessWindows } from '../publish/updateAccessWindows';
import { createCsvSource } from '../sources/csv/createCsvSource';
import { connectToProject } from './connectToProject';
import { parseDateOption } from './parseDateOption';
import { runCommand } from './runCommand';

interface ImportHistoryOptions {
  data: string;
  project: string;
  from: IsoDate;
  to?: IsoDate;
  republish?: IsoDate[];
  minimumPoolSize?: number;
}

function parsePoolSize(value: string): number {
  if (!/^[1-9]\d*$/.test(value)) throw new InvalidArgumentError('Expected a positive integer.');
  return Number(value);
}

async function runImport(options: ImportHistoryOptions): Promise<void> {
  if (options.from < HISTORY_START_DATE) {
    throw new Error(`--from is ${options.from}, but history starts on ${HISTORY_START_DATE}.`);
  }
  const today = getKoreanDate(Date.now());
  const firestore = getFirestore(connectToProject(options.project));
  const writtenDates = await importHistory(firestore, createCsvSource(options.data), {
    range: { startDate: options.from, endDate: options.to ?? today },
    republishDates: options.republish,
    minimumPoolSize: options.minimumPoolSize,
    onProgress: ({ region, date, completedDayCount, dayCount }) =>
      console.log(`${region} ${date} (${completedDayCount}/${dayCount})`),
    onIncompleteDate: (date, region) =>
      console.warn(`${region} ${date} skipped: the prices of many stocks are missing.`),
  });
  await updateAccessWindows(firestore, today);
  console.log(
    `Published ${writtenDates.KR.length} KR and ${writtenDates.US.length} US trading days.`,
  );
}

await runCommand(
  new Command('import-history')
    .description('Score a CSV directory and publish the days that the project does not have yet.')
    .requiredOption('--data <directory>', 'CSV directory (see docs/csv-format.md)')
    .requiredOption('--project <id>', 'Firebase project id')
    .option('--from <date>', 'first date to import', parseDateOption, HISTORY_START_DATE)
    .option('--to <date>', 'last date to import (default: today in Seoul)', parseDateOption)
    .option(
      '--republish <date...>',
      'published dates to score again and overwrite',
      (value, dates: IsoDate[] = []) => [...dates, parseDateOption(value)],
    )
    .option(
      '--minimum-pool-size <count>',
      'accept a smaller pool (default: 500 in KR, 450 in US)',
      parsePoolSize,
    )
    .action(runImport),
);
