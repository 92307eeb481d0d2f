// npm runs this before it packs the project or installs it from git, and after every plain install too.
// Plain JavaScript, because it must run on Node 20.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { join, sep } from 'node:path';

const root = realpathSync(join(import.meta.dirname, '..'));
const { INIT_CWD = root, npm_command: command } = process.env;
const startedInside = `${realpathSync(INIT_CWD)}${sep}`.startsWith(root + sep);

if (!startedInside || command === 'pack' || command === 'publish') {
  // These describe the install that asked for the package, and would misdirect the one that the build needs.
  const outer =
    /^(?:NODE_ENV|npm_config_(?:global|location|prefix|local_prefix|omit|dry_run|allow_scripts))$/i;
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !outer.test(name)));
  const { status } = spawnSync(process.execPath, ['scripts/run.mjs', 'node', 'scripts/build-package.ts'], {
    cwd: root,
    env,
    // Stdout is left to npm, which prints the tarball's name there.
    stdio: ['ignore', 2, 2],
  });
  process.exitCode = status ?? 1;
}
