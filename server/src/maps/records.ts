import type { Boundaries, Drawing, MapInfo } from '@election-tracker/core/map/model';
import { type Topic, topic } from '../store/view.ts';
import type { Declaration } from './declaration.ts';

export interface StoredMap extends Pick<MapInfo, 'version' | 'sourceUrl' | 'creditEn' | 'creditFr'> {
  readonly licence: Declaration['licence'];
  readonly hasBoundaries: boolean;
  /** Whether it waits to be clipped to a coastline that was not there when it was built. */
  readonly rough: boolean;
}

/** Keyed by map id. */
export const mapsTopic: Topic<StoredMap> = topic('maps');

/** A topic is read whole and shapes are large, so each has a topic to itself, with this one key. */
export const WHOLE = 'whole';
export const drawingTopic = (mapId: string): Topic<Drawing> => topic(`shapes:${mapId}:drawing`);
export const boundariesTopic = (mapId: string): Topic<Boundaries> => topic(`shapes:${mapId}:boundaries`);
export const coastTopic: Topic<string> = topic('shapes:coast');
