import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

const ROOT = join(import.meta.dirname, '..');

test('the whole app runs as iOS and as Android', { timeout: 600_000 }, async () => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [join(ROOT, 'node_modules/jest/bin/jest.js'), 'src/shell', '--json', '--testTimeout=300000'],
    { cwd: join(ROOT, 'app'), env: { ...process.env, SLOW: '1' } },
  );
  expect(JSON.parse(stdout)).toMatchObject({ success: true, numPassedTestSuites: 2, numPendingTests: 0 });
});
