import type { Command } from 'commander';
import type { FastifyInstance } from 'fastify';
import type { CataloguePart } from './catalogue/entries.ts';
import type { Settings } from './config/config.ts';
import type { Feed } from './ingest/feed.ts';
import type { Format } from './ingest/format.ts';
import type { Draft, Publisher } from './publish/publisher.ts';
import type { Rehearse } from './rehearsal/part.ts';
import type { Change } from './store/change.ts';
import type { Migrations } from './store/migrations.ts';
import type { Tracker } from './tracker.ts';

/** All that an authority or a part of the product adds to the server. `features.ts` lists them. */
export interface Feature {
  readonly catalogue?: CataloguePart;
  readonly settings?: readonly Settings<unknown>[];
  readonly migrations?: Migrations;
  /** Its tables whose rows must not come back with a restore, such as messages that may have been sent since. */
  readonly transient?: readonly string[];
  /** Its tables of what people have asked for: a restore over a store in use must not undo an opt-out. */
  readonly standing?: readonly string[];
  readonly formats?: readonly Format[];
  /** Feeds beside those of elections, which come from the catalogue's addresses. */
  feeds?(tracker: Omit<Tracker, 'feeds'>): Feed[];
  readonly publishers?: readonly Publisher[];
  /** Runs inside each write, once its revisions and the documents that it changed are stored. */
  afterChange?(change: Change, published: readonly Draft[], tracker: Tracker): Promise<void>;
  routes?(api: FastifyInstance, tracker: Tracker): void | Promise<void>;
  /** Work beside the server, until the signal aborts. It does not run when the server is offline. */
  work?(tracker: Tracker, signal: AbortSignal): Promise<void>;
  /** Lines for the `status` command. */
  report?(tracker: Tracker): Promise<string[]>;
  /** `open` gives the tracker that a command's `--data` and `--config` name, and closes it when the command ends. */
  commands?(program: Command, open: (command: Command) => Promise<Tracker>): void;
  readonly rehearse?: Rehearse;
}
