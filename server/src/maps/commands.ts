import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { BundledMap } from '@election-tracker/core/map/model';
import type { Feature } from '../feature.ts';
import type { SourceFile } from '../ingest/format.ts';
import { InputError } from '../input/problem.ts';
import { View } from '../store/view.ts';
import type { Tracker } from '../tracker.ts';
import { declaredMaps } from './declared.ts';
import { boundariesFormat } from './formats.ts';
import { importMap, requireDeclaration } from './import-map.ts';
import { lookupMaps } from './locators.ts';
import { isAllowed } from './publish.ts';
import { boundariesTopic, drawingTopic, mapsTopic, WHOLE } from './records.ts';

/** The current federal map, as a phone build carries it. */
export async function bundleOf(tracker: Tracker): Promise<BundledMap> {
  const info = lookupMaps(tracker).find(({ jurisdiction }) => jurisdiction === 'federal');
  const view = new View(tracker.store.db);
  const drawing = info && (await view.get(drawingTopic(info.id), WHOLE));
  const boundaries = info && (await view.get(boundariesTopic(info.id), WHOLE));
  if (!info || !drawing || !boundaries)
    throw new InputError(
      'noMap',
      `the store in ${tracker.dataDir} holds no federal map: \`status\` says why`,
    );
  return { mode: tracker.mode, info, drawing, boundaries };
}

export const commands: NonNullable<Feature['commands']> = (program, open) => {
  const map = program.command('map').description('import boundaries, or export them for a phone build');
  map
    .command('import <map> <file...>')
    .description('build a map from a zipped shapefile, GeoJSON or an ArcGIS reply, and store it')
    .action(async (mapId: string, paths: string[], _options, command) => {
      // Loaded here, since the file commands import the list of features.
      const { loadFile, naming } = await import('../cli/files.ts');
      const tracker = await open(command);
      const declaration = requireDeclaration(tracker, mapId);
      const format = await boundariesFormat(tracker, declaration);
      const files = await Promise.all(paths.map((path) => naming(path, () => loadFile(format, path, {}))));
      const { revisions } = await naming(paths.join(' and '), () =>
        importMap(tracker, declaration, files as [SourceFile]),
      );
      console.log(`${mapId}: ${revisions > 0 ? 'stored' : 'nothing changed'} in ${tracker.dataDir}.`);
    });
  map
    .command('bundle <file>')
    .description('write the federal map for a phone build, which reads app/assets/federal-map.json')
    .action(async (path: string, _options, command) => {
      const bundle = await bundleOf(await open(command));
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, JSON.stringify(bundle));
      console.log(
        `${path}: map ${bundle.info.id}, version ${bundle.info.version}, from ${bundle.mode} data.`,
      );
    });
};

/** Which maps are held, and what keeps each other one away. */
export async function report(tracker: Tracker): Promise<string[]> {
  const held = await new View(tracker.store.db).heads(mapsTopic);
  const declared = declaredMaps(tracker.config);
  const stateOf = (id: string): string => {
    const map = held.get(id)?.body;
    const licence = map?.licence ?? declared.get(id)?.licence;
    if (licence === undefined) return '';
    if (!isAllowed(tracker, id, licence)) return 'Maps that are off until boundaries.enable lists them';
    if (map === undefined) return 'Maps not loaded (`map import MAP FILE` stores one that you download)';
    if (licence === 'standIn') return 'Maps drawn from a development stand-in';
    return map.coast === 'rough'
      ? 'Maps held, with a rough coast (`import coastline FILE`, then import them again)'
      : 'Maps held';
  };
  return [...Map.groupBy(tracker.catalogue.maps, ({ id }) => stateOf(id))].flatMap(([state, maps]) =>
    state === '' ? [] : [`${state}: ${maps.map(({ id }) => id).join(', ')}`],
  );
}
