import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Mode } from '@election-tracker/core/model/basics';
import { type Logger, pino } from 'pino';
import { buildCatalogue, type Catalogue } from './catalogue/catalogue.ts';
import type { CataloguePart } from './catalogue/entries.ts';
import { type Config, loadConfig } from './config/config.ts';
import type { Feature } from './feature.ts';
import { features as builtIn } from './features.ts';
import type { Feed } from './ingest/feed.ts';
import type { Format } from './ingest/format.ts';
import { InputError, quote } from './input/problem.ts';
import { Shelf } from './publish/shelf.ts';
import { openStore, type Store } from './store/open.ts';
import { type Clock, systemClock } from './time/clock.ts';

/** One store, with all that reads and writes it. */
export interface Tracker {
  readonly mode: Mode;
  /** Holds the store, and any file that a feature keeps beside it. */
  readonly dataDir: string;
  readonly config: Config;
  readonly catalogue: Catalogue;
  readonly features: readonly Feature[];
  readonly feeds: readonly Feed[];
  readonly store: Store;
  readonly shelf: Shelf;
  readonly clock: Clock;
  readonly log: Logger;
  /** The built web app, when this process serves it. */
  readonly webDir: string | undefined;
  close(): Promise<void>;
}

export interface TrackerOptions {
  readonly dataDir: string;
  /** The mode of a new store. One that exists keeps its own. */
  readonly mode?: Mode;
  /** Defaults to `config.json` in the data folder, when there is one. */
  readonly configFile?: string | undefined;
  /** Laid over the configuration file. */
  readonly settings?: object;
  /** Takes the place of the built-in catalogue, and of the file's entries. */
  readonly catalogue?: readonly CataloguePart[] | undefined;
  readonly features?: readonly Feature[];
  readonly clock?: Clock;
  readonly log?: Logger;
  readonly webDir?: string | undefined;
}

export const STORE_FILE = 'store.sqlite';

/** What it takes to read a file: no store. */
export async function loadSetup(
  options: TrackerOptions,
): Promise<Pick<Tracker, 'config' | 'catalogue' | 'features'>> {
  const features = options.features ?? builtIn;
  const beside = join(options.dataDir, 'config.json');
  const file = options.configFile ?? (existsSync(beside) ? beside : undefined);
  const config = await loadConfig(
    file,
    options.settings ?? {},
    features.flatMap((feature) => feature.settings ?? []),
  );
  const catalogue = buildCatalogue(
    options.catalogue ?? [...features.map((feature) => feature.catalogue ?? {}), config],
  );
  return { config, catalogue, features };
}

export async function openTracker(options: TrackerOptions): Promise<Tracker> {
  const setup = await loadSetup(options);
  const { dataDir, webDir, clock = systemClock, log = pino({ level: 'silent' }) } = options;
  const migrations = Object.assign({}, ...setup.features.map((feature) => feature.migrations));
  const store = await openStore(join(dataDir, STORE_FILE), options.mode ?? 'live', migrations);
  const { mode } = await store.db.selectFrom('store').select('mode').executeTakeFirstOrThrow();
  const shelf = new Shelf(store.db);
  const tracker = {
    ...setup,
    mode,
    dataDir,
    webDir,
    store,
    shelf,
    clock,
    log,
    close: () => store.db.destroy(),
  };
  await shelf.refresh();
  const polls = mode !== 'saved';
  return {
    ...tracker,
    feeds: polls ? setup.features.flatMap((feature) => feature.feeds?.(tracker) ?? []) : [],
  };
}

export function requireFormat({ features }: Pick<Tracker, 'features'>, id: string): Format {
  const formats = features.flatMap((feature) => feature.formats ?? []);
  const format = formats.find((candidate) => candidate.id === id);
  if (format === undefined) {
    throw new InputError(
      'unknownFormat',
      `there is no format ${quote(id)}; the formats are ${formats
        .map((known) => known.id)
        .sort()
        .join(', ')}`,
    );
  }
  return format;
}
