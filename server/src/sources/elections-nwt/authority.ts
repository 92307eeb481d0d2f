import type { SourceEntry } from '../../catalogue/entries.ts';
import { CHECKED_ON, OFFICIAL_ADDITION, stageTerms, UNOFFICIAL_RESULTS } from '../provincial/entries.ts';

const SITE = 'https://www.electionsnwt.ca';

export const authority: SourceEntry = {
  id: 'elections-nwt',
  jurisdiction: 'NT',
  nameEn: 'Elections NWT',
  nameFr: 'Élections TNO',
  url: SITE,
  resultsUrl: `${SITE}/en/official-voting-results-historical`,
  voterUrlEn: `${SITE}/en`,
  coverage: 'link',
  stageTerms: stageTerms(UNOFFICIAL_RESULTS, OFFICIAL_ADDITION),
  checkedOn: CHECKED_ON,
};
