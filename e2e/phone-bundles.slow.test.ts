import { globSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { APP, expo, RELEASE } from './support/phone-build.ts';

// The web accepts imports that phones do not, so each phone's bundle is built too.
test.each(['ios', 'android'])(
  'the %s bundle builds, and holds the server address and its own layouts',
  async (platform) => {
    const output = join(APP, '.expo', `bundle-${platform}-${process.pid}`);
    onTestFinished(() => rmSync(output, { recursive: true, force: true }));
    await expo(APP, ['export', '-p', platform, '--no-bytecode', '--output-dir', output], RELEASE);
    const [file = ''] = globSync('_expo/static/js/*/*.js', { cwd: output });
    const bundle = readFileSync(join(output, file), 'utf8');
    const holds = (text: string): boolean => bundle.includes(text);
    expect(
      [RELEASE.EXPO_PUBLIC_SERVER_URL, 'MyRidingWide', 'clock.badge.exclamationmark'].map(holds),
    ).toEqual([true, platform === 'android', platform === 'ios']);
  },
);
