import { buildWeb } from '../../scripts/build-web.ts';
import { hasBrowser } from './browser.ts';

export async function setup(): Promise<void> {
  if (hasBrowser) await buildWeb();
}
