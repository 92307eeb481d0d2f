import type { Status } from '@election-tracker/core/model/status';
import { MINUTE_MS } from '@election-tracker/core/time/instant';
import { addressOfQuery, type Documents, hasFailed } from './documents';
import { announcedRevision, type Held } from './held';

export type Freshness =
  | { readonly kind: 'current' }
  | { readonly kind: 'nothingSaved' }
  /** The server cannot be reached. `asOf` is when the oldest figure on screen was last known to be current. */
  | { readonly kind: 'saved'; readonly asOf: number }
  /** The server answers, but no longer hears from these sources; from any, when the list is empty. */
  | { readonly kind: 'sourceLost'; readonly sourceIds: readonly string[] };

/** A check that is this late is no longer merely slow. */
const OVERDUE_MS = 3 * MINUTE_MS;

function hasStopped({ document, fetchedAt, clockOffsetMs }: Held<Status>): boolean {
  const { degraded, nextCheckAt } = document.data;
  return (
    degraded === true ||
    (nextCheckAt !== null && fetchedAt + clockOffsetMs - Date.parse(nextCheckAt) > OVERDUE_MS)
  );
}

/** How far the figures on screen can be trusted to be the latest. */
export function freshnessOf(documents: Documents): Freshness {
  const { status } = documents;
  const statusQuery = documents.queries.getQueryCache().find({ queryKey: documents.statusOptions.queryKey });
  const unreachable = statusQuery !== undefined && hasFailed(statusQuery);
  if (!status) return { kind: unreachable ? 'nothingSaved' : 'current' };

  const shown = documents.onScreen().flatMap((query) => {
    const held = query.state.data as Held<unknown> | undefined;
    const address = addressOfQuery(query);
    const isListed = announcedRevision(address, status) !== undefined;
    return held && isListed
      ? [{ held, isBehind: documents.isBehind(address), failed: hasFailed(query) }]
      : [];
  });
  const behind = shown.filter(({ isBehind }) => isBehind);
  if (unreachable || behind.some(({ failed }) => failed)) {
    const times = [status, ...behind.map(({ held }) => held)].map(({ fetchedAt }) => fetchedAt);
    return { kind: 'saved', asOf: Math.min(...times) };
  }

  if (hasStopped(status)) return { kind: 'sourceLost', sourceIds: [] };
  const cited = new Set(shown.flatMap(({ held }) => held.document.sources));
  const sourceIds = status.document.data.sources
    .filter(({ id, state }) => state !== 'ok' && cited.has(id))
    .map(({ id }) => id);
  return sourceIds.length > 0 ? { kind: 'sourceLost', sourceIds } : { kind: 'current' };
}
