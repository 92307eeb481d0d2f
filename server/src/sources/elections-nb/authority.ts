import type { SourceEntry } from '../../catalogue/entries.ts';
import { CHECKED_ON, OFFICIAL_ADDITION, stageTerms, UNOFFICIAL_RESULTS } from '../provincial/entries.ts';

const SITE = 'https://www.electionsnb.ca';

export const authority: SourceEntry = {
  id: 'elections-nb',
  jurisdiction: 'NB',
  nameEn: 'Elections New Brunswick',
  nameFr: 'Élections Nouveau-Brunswick',
  url: SITE,
  resultsUrl: `${SITE}/content/enb/en/resources/publications/election-results.html`,
  voterUrlEn: SITE,
  coverage: 'live',
  stageTerms: stageTerms(UNOFFICIAL_RESULTS, OFFICIAL_ADDITION),
  checkedOn: CHECKED_ON,
};
