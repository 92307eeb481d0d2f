import {
  boundariesResource,
  drawingResource,
  mapsResource,
  overviewResource,
} from '@election-tracker/core/api/maps';
import { Atlas } from '@election-tracker/core/map/atlas';
import type { Boundaries, BundledMap, Drawing, MapInfo } from '@election-tracker/core/map/model';
import { useCallback, useMemo, useState } from 'react';
import { loadDocument } from '../../data/client';
import { useMode } from '../../data/hooks';
import { type Loadable, useDocument } from '../../data/use-document';
import { bundledMap } from './bundled-map';

/** The maps that the device can draw or search: the server's, and the one in the app until the server has its own. */
export function useMaps(): readonly MapInfo[] | undefined {
  const { data } = useDocument(mapsResource);
  const mode = useMode();
  return useMemo(() => {
    const own = mode === 'rehearsal' || mode === 'replay' ? undefined : bundledMap()?.info;
    const hasFederal = data?.some(
      ({ jurisdiction, answersLookups }) => jurisdiction === 'federal' && answersLookups,
    );
    return own && !hasFederal ? [own, ...(data ?? [])] : data;
  }, [data, mode]);
}

function bundledAs(map: MapInfo | undefined): BundledMap | undefined {
  const bundled = bundledMap();
  return bundled && bundled.info.id === map?.id ? bundled : undefined;
}

/** A map's boundaries, from the device when it has them. Undefined when they cannot be had. */
export async function loadBoundaries(map: MapInfo): Promise<Boundaries | undefined> {
  const bundled = bundledAs(map);
  if (bundled?.info.version === map.version) return bundled.boundaries;
  return (await loadDocument(boundariesResource, map.file))?.data ?? bundled?.boundaries;
}

/** An atlas holds decoded shapes, so one is kept for as long as its drawing is. */
const atlases = new WeakMap<Drawing, Atlas>();

function atlasOf(drawing: Drawing): Atlas {
  const atlas = atlases.get(drawing) ?? new Atlas(drawing);
  atlases.set(drawing, atlas);
  return atlas;
}

export interface LoadableAtlas extends Pick<Loadable<Atlas>, 'data' | 'state' | 'retry'> {
  readonly info: MapInfo | undefined;
  /** Asks for the finer levels, which most readers never need. */
  wantDetail(): void;
}

/** A map for drawing. Its state is `missing` when the server has no such map. */
export function useAtlas(mapId: string): LoadableAtlas {
  const list = useDocument(mapsResource);
  const info = useMaps()?.find(({ id }) => id === mapId);
  const bundled = bundledAs(info);
  const file = info && bundled?.info.version !== info.version ? info.file : null;
  const [detailedId, setDetailedId] = useState<string>();
  const overview = useDocument(overviewResource, file);
  const detail = useDocument(drawingResource, detailedId === mapId ? file : null);
  const drawing = detail.data ?? overview.data ?? bundled?.drawing;
  const waiting = info ? overview.state : list.state === 'ready' ? 'missing' : list.state;
  return {
    info,
    data: drawing && atlasOf(drawing),
    state: drawing ? 'ready' : waiting,
    retry: list.retry,
    wantDetail: useCallback(() => setDetailedId(mapId), [mapId]),
  };
}
