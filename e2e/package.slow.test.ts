import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, globSync } from 'node:fs';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { hasBrowser, openApp } from './support/browser.ts';

const ROOT = join(import.meta.dirname, '..');
/** What npm and vitest set for this run, and a person's shell would not have. */
const INHERITED = /^(?:NODE_ENV|INIT_CWD|VITEST.*|npm_config_(?:ignore_scripts|local_prefix))$/i;
const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !INHERITED.test(name)));

async function run(cwd: string, command: string, ...args: string[]): Promise<string> {
  return (await promisify(execFile)(command, args, { cwd, env, maxBuffer: 2 ** 26 })).stdout.trim();
}

let scratch: string;
/** A repository of the working tree, with no packages, no build and no saved files beside it. */
let repository: string;

beforeAll(async () => {
  scratch = await mkdtemp(join(tmpdir(), 'election-tracker-package-'));
  repository = join(scratch, 'repository');
  const files = await run(ROOT, 'git', 'ls-files', '-z', '--cached', '--others', '--exclude-standard');
  for (const file of files.split('\0').filter((name) => name && existsSync(join(ROOT, name))))
    await cp(join(ROOT, file), join(repository, file));
  await run(repository, 'git', 'init');
  await run(repository, 'git', 'add', '.');
  await run(
    repository,
    'git',
    '-c',
    'user.name=Test',
    '-c',
    'user.email=test@example.org',
    'commit',
    '-qm',
    'Test',
  );
});
afterAll(() => rm(scratch, { recursive: true, force: true }));

/** Installs for the whole machine, which is here a folder of its own, or into a project. */
async function install(spec: string, where: 'global' | 'local'): Promise<string> {
  const home = await mkdtemp(join(scratch, 'operator-'));
  await writeFile(join(home, 'package.json'), '{}');
  const flags = where === 'global' ? ['--global', '--prefix', home] : [];
  await run(home, 'npm', 'install', '--no-audit', '--no-fund', ...flags, spec);
  return home;
}

const commandIn = (home: string): string =>
  join(home, globSync('{bin,node_modules/.bin}/election-tracker', { cwd: home })[0]);

async function listen(home: string, ...args: string[]): Promise<string> {
  const child = spawn(commandIn(home), [...args, '--port', '0'], {
    cwd: home,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  onTestFinished(async () => {
    child.kill();
    expect(await exited).toEqual([0, null]);
  });
  for await (const line of createInterface(child.stdout)) {
    const url = /Ready: (\S+)/.exec(line)?.[1];
    if (url) return url;
  }
  throw new Error('the command ended before it was ready');
}

async function expectWorking(home: string): Promise<void> {
  const installed = globSync('**/node_modules/*', { cwd: home });
  expect(installed).toContainEqual(expect.stringMatching(/better-sqlite3$/));
  expect(installed.filter((path) => /expo|react|metro|babel/.test(path))).toEqual([]);
  const ours = globSync('**/node_modules/election-tracker/**/*.{ts,tsx}', { cwd: home }).filter(
    (path) => !path.includes('election-tracker/node_modules/'),
  );
  expect(ours).toEqual([]);

  const url = await listen(home, 'start', '--rehearsal');
  const get = (path: string) => fetch(url + path);
  const [contest] = (await (await get('/v1/contests?election=rehearsal-previous')).json()).data;
  expect(await (await get(`/text/fr/${contest.id}`)).text()).toContain('Résultats validés');
  for (const path of ['/service-worker.js', '/v1/openapi.json', '/v1/petitions', '/v1/standings'])
    expect((await get(path)).status, path).toBe(200);
  if (hasBrowser) {
    const { page } = await openApp(`${url}/r/${contest.id}`);
    await page.getByRole('heading', { name: contest.nameEn }).waitFor();
  }

  // A coastline is read on a worker thread.
  const corners = JSON.parse('[[-141,41],[-52,41],[-52,84],[-141,84],[-141,41]]');
  const geometry = { type: 'Polygon', coordinates: [corners] };
  const land = { type: 'FeatureCollection', features: [{ type: 'Feature', properties: {}, geometry }] };
  await writeFile(join(home, 'land.json'), JSON.stringify(land));
  expect(JSON.parse(await run(home, commandIn(home), 'read', 'coastline', 'land.json'))).toEqual({
    data: [{ rings: 1 }],
  });

  const production = await listen(home, 'serve', '--offline');
  expect(await (await fetch(production)).text()).toContain('<script src="/_expo/');
}

test('the tarball that `npm pack` makes in a bare copy of the source runs the server and the web app', async () => {
  const copy = join(scratch, 'copy');
  await cp(repository, copy, { recursive: true, filter: (path) => !path.endsWith('.git') });
  const tarball = await run(copy, 'npm', 'pack', '--silent', '--pack-destination', scratch);
  await rm(copy, { recursive: true });
  await expectWorking(await install(join(scratch, tarball), 'global'));
});

test.for(['global', 'local'] as const)(
  'a %s install from a git URL runs the server and the web app',
  { timeout: 1_800_000 },
  async (where) => expectWorking(await install(`git+${pathToFileURL(repository)}`, where)),
);
