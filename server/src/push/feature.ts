import { HOUR_MS } from '@election-tracker/core/time/instant';
import type { Feature } from '../feature.ts';
import { sleep } from '../time/clock.ts';
import type { Tracker } from '../tracker.ts';
import { loadAccounts } from './accounts.ts';
import { queueNews } from './news.ts';
import { addPushCommands, reportPush } from './operator.ts';
import { dropExpired } from './outbox.ts';
import { subscriptionRoutes } from './routes.ts';
import { runSenders } from './sender.ts';
import { pushSettings, servicesOf } from './settings.ts';
import { eraseExpired } from './subscriptions.ts';
import { migrations, pushTables } from './tables.ts';

export async function tidy({ store, clock, log }: Tracker): Promise<void> {
  const db = pushTables(store.db);
  await eraseExpired(db, clock.now());
  const batches = await dropExpired(db, clock.now());
  if (batches > 0) log.warn({ batches }, 'push: alerts expired before a service would take them');
}

async function keepTidy(tracker: Tracker, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await tidy(tracker).catch((error: unknown) => tracker.log.error({ err: error }, 'push: tidying failed'));
    await sleep(HOUR_MS, signal);
  }
}

const sends = ({ mode, config }: Tracker): boolean =>
  mode === 'live' && servicesOf(pushSettings.read(config)).length > 0;

export const push: Feature = {
  settings: [pushSettings],
  migrations,
  standing: ['push_subscriptions', 'push_audiences', 'push_activities'],
  transient: ['push_outbox', 'push_watched'],
  afterChange: queueNews,
  routes(api, tracker) {
    // A bad key file stops the server at its start, and not on the night.
    if (sends(tracker)) loadAccounts(tracker);
    subscriptionRoutes(api, tracker);
  },
  async work(tracker, signal) {
    await Promise.all([keepTidy(tracker, signal), sends(tracker) && runSenders(tracker, signal)]);
  },
  report: reportPush,
  commands: addPushCommands,
};
