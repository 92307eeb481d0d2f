import type { Feature } from '../feature.ts';
import { features as builtIn } from '../features.ts';
import type { Scenario } from '../scenario.ts';
import { type Clock, scaledClock } from '../time/clock.ts';
import { inventWorld } from './world.ts';

export interface RehearsalOptions {
  readonly speed?: number;
  readonly clock?: Clock;
  readonly scale?: number;
  readonly features?: readonly Feature[];
}

export async function rehearsal({
  speed = 1,
  clock = scaledClock(Date.now(), speed),
  scale,
  features = builtIn,
}: RehearsalOptions = {}): Promise<Scenario> {
  const world = inventWorld(clock, undefined, scale);
  const shared = {
    sources: [world.authority],
    parties: [...world.parties],
    maps: [
      {
        id: world.mapId,
        jurisdiction: 'federal' as const,
        ridingCount: world.districts.length,
        current: true,
      },
    ],
  };
  const parts = await Promise.all(features.map((feature) => feature.rehearse?.(world) ?? {}));
  return { mode: 'rehearsal', clock, parts: [{ catalogue: shared }, ...parts] };
}
