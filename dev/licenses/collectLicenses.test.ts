import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { collectLicenses, LICENSES_FILE } from './collectLicenses';

test('the licences that the app shows match its dependencies', () => {
  const bundledLicenses: unknown = JSON.parse(readFileSync(LICENSES_FILE, 'utf8'));
  expect(bundledLicenses, 'Run `npm run generate-licenses`.').toEqual(collectLicenses());
});
