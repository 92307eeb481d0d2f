import type { Election } from '@election-tracker/core/model/election';
import { byRelevance } from '../../data/riding-elections';

export interface Featured {
  /** The votes being counted, with or without figures so far. */
  readonly counting: readonly Election[];
  /** On other days: the latest vote with figures, and the latest federal general election if that is another. */
  readonly latest: readonly Election[];
}

export function featuredOf(elections: readonly Election[], countingIds: readonly string[]): Featured {
  const counting = elections.filter(({ id }) => countingIds.includes(id));
  if (counting.length > 0) return { counting, latest: [] };
  const held = byRelevance(elections, []);
  const federal = held.find(({ jurisdiction, kind }) => jurisdiction === 'federal' && kind === 'general');
  return { counting, latest: [...new Set([federal, held[0]])].filter((election) => election !== undefined) };
}
