import type { Status } from '@election-tracker/core/model/status';
import { HOUR_MS, MINUTE_MS } from '@election-tracker/core/time/instant';

const BACKOFF_MS = [60_000, 120_000, 300_000] as const;
const SHORTEST_WAIT_MS = 1000;

/** The wait after this many failures in a row. `luck`, from 0 to 1, keeps phones from returning together. */
export function backoffMs(failures: number, luck: number): number {
  return (BACKOFF_MS[Math.min(failures, BACKOFF_MS.length) - 1] ?? 0) + luck * 3000;
}

/** The wait before asking for status again. `luck`, from 0 to 1, places this phone within the spread. */
export function nextWaitMs(status: Status, serverNowMs: number, luck: number): number {
  if (status.nextCheckAt === null) return HOUR_MS;
  const intervalMs = Math.max(SHORTEST_WAIT_MS, status.intervalMs);
  const untilDue = Date.parse(status.nextCheckAt) + luck * status.spreadMs - serverNowMs;
  if (untilDue > 0) return Math.min(HOUR_MS, Math.max(SHORTEST_WAIT_MS, untilDue));
  // The publication is late, or this answer came from a cache: keep to the beat rather than crowd the server.
  const beatMs = Math.min(intervalMs, 5 * MINUTE_MS);
  return Math.max(SHORTEST_WAIT_MS, beatMs + (untilDue % beatMs));
}
