import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { hasPostgres } from '@election-tracker/server/testing/postgres';
import { hasNginx } from '../deploy/testing/nginx.ts';
import { SAVED_FOLDER } from '../devdata/folder.ts';
import { hasBrowser } from '../e2e/support/browser.ts';

// `npm test` runs lint, types and every quick test; `npm test -- FILTER…` runs some tests alone; `npm test -- --slow` the slow checks.

const ROOT = join(import.meta.dirname, '..');
const slow = process.argv.includes('--slow');
const filters = process.argv.slice(2).filter((argument) => argument !== '--slow');

const NEEDS: [present: boolean, skipped: string, remedy: string][] = [
  [hasBrowser, 'the browser tests', 'install Chromium (`apt-get install chromium`), or set CHROMIUM_PATH'],
  [
    spawnSync('tesseract', ['--version']).status === 0,
    "the reading of the share card's image",
    '`apt-get install tesseract-ocr tesseract-ocr-fra`',
  ],
  [hasPostgres, 'the tests on Postgres, and the drill', '`apt-get install postgresql`'],
  [hasNginx, 'the tests of the proxy, and the drill', '`apt-get install nginx-light`'],
  [
    SAVED_FOLDER !== undefined,
    "the tests on the authorities' real files",
    'put the saved files in ../shared/sources',
  ],
];

const vitest = ['vitest', 'run', ...filters];
const steps: [folder: string, command: string[]][] =
  slow || filters.length > 0
    ? [['.', vitest]]
    : [
        ['.', ['biome', 'check', '--error-on-warnings', '.']],
        ...['core', '.', 'app'].map((project): [string, string[]] => ['.', ['tsc', '-p', project]]),
        ...(existsSync(join(ROOT, 'app/jest.config.js')) ? [['app', ['jest']] as [string, string[]]] : []),
        ['.', vitest],
      ];

const failed = steps.filter(([folder, [program = '', ...args]]) => {
  console.log(`\n> ${[program, ...args].join(' ')}`);
  const env = { ...process.env, ...(slow && { SLOW: '1' }) };
  return (
    spawnSync(program, args, {
      cwd: join(ROOT, folder),
      env,
      stdio: 'inherit',
      shell: process.platform === 'win32',
    }).status !== 0
  );
});

for (const [present, skipped, remedy] of NEEDS)
  if (!present) console.log(`Skipped ${skipped}. To run them: ${remedy}.`);
if (failed.length > 0) {
  console.error(`\nFailed: ${failed.map(([, command]) => command.join(' ')).join('; ')}`);
  process.exitCode = 1;
}
