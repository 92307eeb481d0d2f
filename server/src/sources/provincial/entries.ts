import type { Province } from '@election-tracker/core/model/basics';
import type { ElectionEntry, SourceEntry } from '../../catalogue/entries.ts';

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

type Details = Partial<ElectionEntry> & Pick<ElectionEntry, 'sourceUrl'>;

/** Writes the catalogue entries of one province or territory. `map` is the year in the id of the vote's map. */
export function votesOf(jurisdiction: Province): {
  general(date: string, map: number, details: Details): ElectionEntry;
  byElection(date: string, map: number, ridingCodes: string[], details: Details): ElectionEntry;
} {
  const prefix = jurisdiction.toLowerCase();
  const common = (
    date: string,
    map: number,
  ): Pick<ElectionEntry, 'jurisdiction' | 'date' | 'mapId' | 'checkedOn'> => ({
    jurisdiction,
    date,
    mapId: `${prefix}-${map}`,
    checkedOn: CHECKED_ON,
  });
  return {
    general: (date, map, details) => ({
      id: prefix + date.slice(0, 4),
      kind: 'general',
      ...common(date, map),
      ...details,
    }),
    byElection: (date, map, ridingCodes, details) => ({
      id: `${prefix}-by-${date}`,
      kind: 'by',
      ridingCodes,
      ...common(date, map),
      ...details,
    }),
  };
}
