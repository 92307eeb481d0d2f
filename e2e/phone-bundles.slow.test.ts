import { execFileSync } from 'node:child_process';
import { globSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

const ROOT = join(import.meta.dirname, '..');

// Bundling for a phone catches an import that only the web accepts.
test.each(['ios', 'android'])('the app bundles for %s', (platform) => {
  const folder = mkdtempSync(join(tmpdir(), 'election-tracker-export-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  // Hermes's compiler is not shipped for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  execFileSync(
    process.execPath,
    [join(ROOT, 'node_modules/expo/bin/cli'), 'export', '-p', platform, '--output-dir', folder, ...bytecode],
    {
      cwd: join(ROOT, 'app'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', NODE_ENV: 'production' },
    },
  );
  const [bundle] = globSync(`_expo/static/js/${platform}/*`, { cwd: folder });
  expect(statSync(join(folder, bundle)).size).toBeGreaterThan(1_000_000);
});
