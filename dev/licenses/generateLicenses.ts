import { writeFileSync } from 'node:fs';
import { collectLicenses, LICENSES_FILE } from './collectLicenses';

writeFileSync(LICENSES_FILE, `${JSON.stringify(collectLicenses(), null, 2)}\n`);
