import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Tracker } from '../../tracker.ts';
import type { LookupFormat } from './format.ts';
import { type Imported, importSet } from './import-set.ts';
import { type JobOptions, jobFor } from './job.ts';

/** Imports a file that exists only in memory: an invented one, or a converted one. */
export async function importContent(
  tracker: Tracker,
  format: LookupFormat,
  content: string | Uint8Array,
  options?: JobOptions,
): Promise<Imported> {
  const folder = await mkdtemp(join(tmpdir(), 'election-tracker-lookup-'));
  try {
    const path = join(folder, format.id);
    await writeFile(path, content);
    return await importSet(await jobFor(tracker, format, path, options));
  } finally {
    await rm(folder, { recursive: true });
  }
}
