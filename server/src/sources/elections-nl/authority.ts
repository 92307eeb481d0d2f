import type { SourceEntry } from '../../catalogue/entries.ts';
import { CHECKED_ON, PRELIMINARY_RESULTS, stageTerms } from '../provincial/entries.ts';

const SITE = 'https://www.elections.gov.nl.ca';

export const authority: SourceEntry = {
  id: 'elections-nl',
  jurisdiction: 'NL',
  nameEn: 'Elections Newfoundland and Labrador',
  nameFr: 'Élections Terre-Neuve-et-Labrador',
  url: SITE,
  resultsUrl: `${SITE}/2025-general-election-official-results/`,
  voterUrlEn: SITE,
  coverage: 'live',
  stageTerms: stageTerms(PRELIMINARY_RESULTS, {
    en: 'Official addition of the votes',
    fr: 'Addition officielle des votes',
  }),
  checkedOn: CHECKED_ON,
};
