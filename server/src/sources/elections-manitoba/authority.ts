import type { SourceEntry } from '../../catalogue/entries.ts';
import { CHECKED_ON, stageTerms, UNOFFICIAL_RESULTS } from '../provincial/entries.ts';

const SITE = 'https://www.electionsmanitoba.ca';

export const authority: SourceEntry = {
  id: 'elections-manitoba',
  jurisdiction: 'MB',
  nameEn: 'Elections Manitoba',
  nameFr: 'Élections Manitoba',
  url: SITE,
  resultsUrl: `${SITE}/en/Results`,
  voterUrlEn: `${SITE}/en/Voting`,
  coverage: 'official',
  stageTerms: stageTerms(UNOFFICIAL_RESULTS, { en: 'Official results', fr: 'Résultats officiels' }),
  checkedOn: CHECKED_ON,
};
