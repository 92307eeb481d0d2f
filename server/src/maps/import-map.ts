import type { Outcome } from '../ingest/delivery.ts';
import type { SourceFile } from '../ingest/format.ts';
import { importFile } from '../ingest/import-file.ts';
import { InputError, quote } from '../input/problem.ts';
import type { Tracker } from '../tracker.ts';
import type { Declaration } from './declaration.ts';
import { declaredMaps } from './declared.ts';
import { boundariesFormat } from './formats.ts';

export function requireDeclaration({ config }: Pick<Tracker, 'config'>, mapId: string): Declaration {
  const declared = declaredMaps(config);
  const declaration = declared.get(mapId);
  if (declaration) return declaration;
  throw new InputError(
    'unknownMap',
    `no boundaries are declared for ${quote(mapId)}; add them to the boundaries.declare setting, or use ${[...declared.keys()].join(', ')}`,
  );
}

/** Builds and stores a map from its file, or from each of its files. Throws the cause when it is refused. */
export async function importMap(
  tracker: Tracker,
  declaration: Declaration,
  [first, ...others]: readonly [SourceFile, ...SourceFile[]],
): Promise<Outcome> {
  return importFile(tracker, await boundariesFormat(tracker, declaration, others), first);
}
