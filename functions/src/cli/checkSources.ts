import { Command } from 'commander';
import { countBy } from 'es-toolkit';
import { checkLiveSources, type ProbeStocks } from '../sources/check/checkLiveSources';
import { checkRecordings } from '../sources/check/checkRecordings';
import type { CheckResult } from '../sources/check/checkResult';
import { readCredentials } from '../sources/check/readCredentials';
import { createLiveProviders } from '../sources/createLiveProviders';
import { PRODUCTION_CONNECTION } from '../sources/productionConnection';
import { runCommand } from './runCommand';

const PROBE_STOCKS: ProbeStocks = {
  korean: { code: '005930', nameKo: '삼성전자', corpCode: '00126380', groupNumber: 278 },
  us: { code: 'AAPL', portalCode: 'AAPL.O', cik: 320_193 },
  uncoveredCode: '000020',
};

function checkProductionHosts(): Promise<CheckResult[]> {
  const credentials = readCredentials(process.env);
  const connection = { ...PRODUCTION_CONNECTION, retryLimit: 0 };
  return checkLiveSources(
    createLiveProviders({ credentials, connection }),
    PROBE_STOCKS,
    Date.now(),
  );
}

async function checkSources({ recorded }: { recorded?: string }): Promise<void> {
  const results = await (recorded === undefined
    ? checkProductionHosts()
    : checkRecordings(recorded));
  for (const { name, status, message } of results) {
    console.log(`${status.padEnd(8)}${name}: ${message}`);
  }
  const { ok = 0, failed = 0, skipped = 0 } = countBy(results, ({ status }) => status);
  console.log(`\n${ok} ok, ${failed} failed, ${skipped} skipped`);
  if (failed > 0) process.exitCode = 1;
}

await runCommand(
  new Command('check-sources')
    .description('Call each live endpoint once, and report what parsed and what disagrees.')
    .option('--recorded <directory>', 'parse saved responses instead; sends no request')
    .action(checkSources),
);
