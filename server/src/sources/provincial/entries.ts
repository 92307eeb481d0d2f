import type { SourceEntry } from '../../catalogue/entries.ts';

/** When the provincial and territorial facts were last checked. */
export const CHECKED_ON = '2027-01-06';

interface Term {
  readonly en: string;
  readonly fr: string;
}

export const UNOFFICIAL_RESULTS: Term = { en: 'Unofficial results', fr: 'Résultats non officiels' };
export const PRELIMINARY_RESULTS: Term = { en: 'Preliminary results', fr: 'Résultats préliminaires' };
export const OFFICIAL_ADDITION: Term = { en: 'Official addition', fr: 'Addition officielle' };

/** Authorities have one term for the figures of the night, whether or not every poll is in. */
export function stageTerms(night: Term, validated: Term): NonNullable<SourceEntry['stageTerms']> {
  return { counting: night, complete: night, validated };
}
