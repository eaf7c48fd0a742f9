import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../paths';

export const LICENSES_FILE = path.join(ROOT_DIRECTORY, 'mobile/src/screens/licenses/licenses.json');

const APP_WORKSPACES = ['mobile', 'packages/domain'];
const LICENSE_PATH_PATTERN = /^(dist\/)?licen[sc]e[^/]*$/i;

interface Manifest {
  license?: string;
  dependencies?: Record<string, string>;
}

interface PackageLicense {
  name: string;
  license: string;
  text: string;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Joins hard-wrapped lines, so that each paragraph wraps to the phone's width. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function readLicense(name: string): PackageLicense {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', name);
  const { license } = readManifest(directory);
  if (!license) throw new Error(`${name}/package.json has no "license" field.`);

  const text = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((file) => LICENSE_PATH_PATTERN.test(file))
    .sort()
    .map((file) => unwrapParagraphs(readFileSync(path.join(directory, file), 'utf8')))
    .join('\n\n');
  // A few packages declare a licence and ship no copy of it.
  return { name, license, text: text || `https://spdx.org/licenses/${license}` };
}

/** The licence of every direct runtime dependency of the app, by name. */
export function collectLicenses(): PackageLicense[] {
  const names = APP_WORKSPACES.flatMap((workspace) =>
    Object.keys(readManifest(path.join(ROOT_DIRECTORY, workspace)).dependencies ?? {}),
  );
  return [...new Set(names)]
    .filter((name) => !name.startsWith('@yukgak/'))
    .sort()
    .map(readLicense);
}
