import { boundariesResource, mapsResource } from '@election-tracker/core/api/maps';
import type { Boundaries, MapInfo } from '@election-tracker/core/map/model';
import { loadDocument } from '../../data/client';
import { useDocument } from '../../data/use-document';

/** The maps that the device can draw or search. */
export function useMaps(): readonly MapInfo[] | undefined {
  return useDocument(mapsResource).data;
}

/** A map's boundaries, from the device when it has them. Undefined when they cannot be had. */
export async function loadBoundaries(map: MapInfo): Promise<Boundaries | undefined> {
  return (await loadDocument(boundariesResource, map.file))?.data;
}
