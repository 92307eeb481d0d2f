import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = join(import.meta.dirname, '../..');
export const APP = join(ROOT, 'app');

export const RELEASE = {
  APP_PROFILE: 'preview',
  APP_ID: 'org.invented.tracker',
  EXPO_PUBLIC_SERVER_URL: 'https://results.example.org',
} as const;

/** Runs Expo's command line offline, with these build settings and no others. */
export async function expo(cwd: string, args: readonly string[], settings: object): Promise<void> {
  const inherited = Object.entries(process.env).filter(([name]) => !(name in RELEASE) && name !== 'NODE_ENV');
  await promisify(execFile)(process.execPath, [join(ROOT, 'node_modules/expo/bin/cli'), ...args], {
    cwd,
    env: {
      ...Object.fromEntries(inherited),
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      CI: '1',
      ...settings,
    },
  });
}
