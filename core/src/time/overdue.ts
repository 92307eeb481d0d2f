import type { Status } from '../model/status.ts';
import { MINUTE_MS } from './instant.ts';

/** A check that is this late is no longer merely slow. */
const OVERDUE_MS = 3 * MINUTE_MS;

/** Whether the server has stopped taking in figures, by the server's own clock. */
export const hasStopped = ({ degraded, nextCheckAt }: Status, nowMs: number): boolean =>
  degraded === true || (nextCheckAt !== null && nowMs - Date.parse(nextCheckAt) > OVERDUE_MS);
