import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import functionsPackage from '../functions/package.json' with { type: 'json' };

const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;

/**
 * Writes a deployable directory: one bundle, and a package.json that lists only the external packages,
 * so a deployment never installs a workspace. Returns the bundled source paths.
 */
export async function bundleFunctions(
  entryPath: string,
  outputDirectory: string,
): Promise<string[]> {
  const { metafile } = await build({
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: [...EXTERNAL_PACKAGES],
    metafile: true,
  });
  const manifest = {
    name: 'yukgak-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(
      EXTERNAL_PACKAGES.map((name) => [name, functionsPackage.dependencies[name]]),
    ),
  };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
  return Object.keys(metafile.inputs).map((inputPath) => path.resolve(inputPath));
}
