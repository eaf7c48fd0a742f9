import type { IsoDate } from '@yukgak/domain/dates';
import { REGIONS, type Region } from '@yukgak/domain/markets';
import { Command, Option } from 'commander';
import { sort } from 'd3-array';
import { scoreDay } from '../scoring/scoreDay';
import { hasCurrentScore } from '../scoring/scoredDay';
import { createCsvSource } from '../sources/csv/createCsvSource';
import { parseDateOption } from './parseDateOption';
import { runCommand } from './runCommand';

interface ComputeScoresOptions {
  data: string;
  date: IsoDate;
  region: Region;
}

async function computeScores({ data, date, region }: ComputeScoresOptions): Promise<void> {
  const source = createCsvSource(data);
  const dates = await source.listTradingDates(region);
  if (!dates.includes(date)) {
    const coverage = dates.length > 0 ? `; they cover ${dates[0]} to ${dates.at(-1)}` : '';
    throw new Error(`${data} has no complete ${region} prices for ${date}${coverage}.`);
  }
  const previousDate = dates[dates.indexOf(date) - 1];
  const history = await source.loadMarketHistory(region, {
    startDate: previousDate ?? date,
    endDate: date,
  });
  const options = { isBackfilled: true };
  const previousDay = previousDate ? scoreDay(history, previousDate, null, options) : null;
  const stocks = scoreDay(history, date, previousDay, options).stocks.filter(hasCurrentScore);
  if (stocks.length === 0) {
    throw new Error(
      `No ${region} stock has the 20 closes and 4 parts that a score needs on ${date}.`,
    );
  }

  const rankedStocks = sort(
    stocks,
    ({ score }) => score.rank ?? Number.MAX_SAFE_INTEGER,
    ({ score }) => -score.total,
  );
  for (const { name, nameKo, score, change } of rankedStocks) {
    console.log(JSON.stringify({ ...score, name, nameKo, delta: change?.delta ?? null }));
  }
}

await runCommand(
  new Command('compute-scores')
    .description("Print one day's scores from a CSV directory, one JSON object per line, by rank.")
    .requiredOption('--data <directory>', 'CSV directory (see docs/csv-format.md)')
    .requiredOption('--date <date>', 'trading date, as YYYY-MM-DD', parseDateOption)
    .addOption(new Option('--region <region>', 'market to score').choices(REGIONS).default('KR'))
    .action(computeScores),
);
