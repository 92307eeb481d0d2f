// Builds dist/, which is all that the package runs: the bundled server and the built web app.
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buildWeb } from './build-web.ts';
import { bundleServer } from './package/bundle.ts';
import { licencesOf } from './package/licences.ts';

const ROOT = join(import.meta.dirname, '..');
const DIST = join(ROOT, 'dist');
/** pg asks for it only when told to use it. */
const NEVER_LOADED = ['pg-native'];

// The root's own dependencies are those with native code, which npm installs beside the bundle.
const { dependencies } = JSON.parse(await readFile(join(ROOT, 'package.json'), 'utf8'));

await rm(DIST, { recursive: true, force: true });
await cp(await buildWeb(), join(DIST, 'web'), { recursive: true });
const bundled = await bundleServer(join(import.meta.dirname, 'package/entry.ts'), join(DIST, 'server'), [
  ...Object.keys(dependencies),
  ...NEVER_LOADED,
]);
await writeFile(join(DIST, 'server', 'LICENCES.txt'), licencesOf(bundled));
