// Runs a command with a new enough Node and the locked packages, installing either when it is missing.
// Plain JavaScript, because it is the one file that must run on Node 20.
import { spawn, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = join(dirname(fileURLToPath(import.meta.url)), '..');
const shell = process.platform === 'win32';

/** Progress goes to stderr, so that a command's own output can be piped. */
function prepare(message, command, args, advice) {
  console.error(message);
  if (spawnSync(command, args, { cwd: root, shell, stdio: ['ignore', 2, 2] }).status !== 0) {
    console.error(advice);
    process.exit(1);
  }
}

function nodeFolder() {
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major > 22 || (major === 22 && minor >= 18)) return dirname(process.execPath);
  const prefix = join(root, '.node');
  if (!existsSync(join(prefix, 'bin', 'node'))) {
    prepare(
      `Node ${process.versions.node} is too old: installing Node 24 in .node/ …`,
      'micromamba',
      ['create', '-yq', '-p', prefix, '-c', 'conda-forge', 'nodejs=24'],
      'Install Node 22.18 or later (or micromamba, which fetches it), then run this again.',
    );
  }
  return join(prefix, 'bin');
}

function installPackages() {
  const stamp = join(root, 'node_modules', '.installed');
  const wanted = createHash('sha256')
    .update(readFileSync(join(root, 'package-lock.json')))
    .digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  prepare(
    'Installing packages (a minute or two, once) …',
    'npm',
    ['ci', '--no-audit', '--no-fund', '--loglevel=error'],
    '`npm ci` failed: see above.',
  );
  writeFileSync(stamp, wanted);
}

process.env.PATH = [nodeFolder(), join(root, 'node_modules', '.bin'), process.env.PATH].join(delimiter);
installPackages();

const [command, ...args] = process.argv.slice(2);
const child = spawn(command, args, { shell, stdio: 'inherit' });
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
child.on('exit', (code) => process.exit(code ?? 1));
