import type { CataloguePart } from '../catalogue/entries.ts';
import type { Tracker } from '../tracker.ts';
import type { Site } from './stand-in.ts';
import type { World } from './world.ts';

/** What a feature adds to the rehearsal. The built-in catalogue is not loaded, so its sources are invented here too. */
export interface RehearsalPart {
  readonly catalogue?: CataloguePart;
  /** Sections of the configuration. */
  readonly settings?: object;
  /** Answers the feature's feeds, in the real formats. */
  readonly site?: Site;
  /** Stores what no feed fetches, before the server starts. */
  seed?(tracker: Tracker): Promise<void>;
}

export type Rehearse = (world: World) => RehearsalPart | Promise<RehearsalPart>;
