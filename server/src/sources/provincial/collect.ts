import type { Address } from '../../catalogue/entries.ts';
import { type FeedRun, fetchAndDeliver } from '../../ingest/feed.ts';
import type { Format } from '../../ingest/format.ts';

/** For a file that holds several elections: each that the catalogue knows is stored, whichever lists the address. */
export async function collectEveryElection(run: FeedRun, format: Format, { url }: Address): Promise<void> {
  await fetchAndDeliver(run, format, url);
}
