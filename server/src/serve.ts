import { setMaxListeners } from 'node:events';
import { buildApi } from './api/api.ts';
import { startIngestion } from './ingest/loop.ts';
import { InputError } from './input/problem.ts';
import { republish } from './publish/write.ts';
import { sleep } from './time/clock.ts';
import type { Tracker } from './tracker.ts';

export interface ServeOptions {
  readonly host?: string;
  readonly port?: number;
  /** Polls no source and sends nothing. */
  readonly offline?: boolean;
}

export interface Server {
  readonly url: string;
  /** Settles once every feed that was due at the start has run. */
  readonly firstRound: Promise<void>;
  /** Leaves the tracker open. */
  stop(): Promise<void>;
}

/** How soon a write by another process, such as `import`, is served. */
const SHELF_POLL_MS = 250;

export async function serve(
  tracker: Tracker,
  { host = '127.0.0.1', port = 0, offline = false }: ServeOptions = {},
): Promise<Server> {
  await republish(tracker);
  const api = await buildApi(tracker);
  const url = await api.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw new InputError(
      'cannotListen',
      `cannot listen on ${host}:${port} (${error.code}); choose another --port`,
    );
  });
  const stopper = new AbortController();
  const { signal } = stopper;
  setMaxListeners(0, signal);
  const ingestion = offline ? undefined : startIngestion(tracker, signal);
  const work = offline ? [] : tracker.features.map((feature) => feature.work?.(tracker, signal));
  const running = Promise.all([watchStore(tracker, signal), ingestion?.stopped, ...work]);
  return {
    url,
    firstRound: ingestion?.firstRound ?? Promise.resolve(),
    async stop() {
      stopper.abort();
      await Promise.all([api.close(), running]);
    },
  };
}

async function watchStore({ shelf, log }: Tracker, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await shelf.refresh().catch((error: unknown) => log.error({ err: error }, 'the store could not be read'));
    await sleep(SHELF_POLL_MS, signal);
  }
}
