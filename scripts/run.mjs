// Runs a command with a new enough Node and the locked packages, installing either when it is missing.
// Plain JavaScript, because it must run on Node 20.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { nodeFolder, prepare, relay, root } from './launch.mjs';

function installPackages() {
  const stamp = join(root, 'node_modules', '.installed');
  const wanted = createHash('sha256')
    .update(readFileSync(join(root, 'package-lock.json')))
    .digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  prepare(
    'Installing packages (a minute or two, once) …',
    'npm',
    ['ci', '--ignore-scripts', '--no-audit', '--no-fund', '--loglevel=error'],
    '`npm ci` failed: see above.',
  );
  writeFileSync(stamp, wanted);
}

process.env.PATH = [nodeFolder(), join(root, 'node_modules', '.bin'), process.env.PATH].join(delimiter);
installPackages();

const [command, ...args] = process.argv.slice(2);
relay(command, args);
