import type { SourceEntry } from '../../catalogue/entries.ts';
import { CHECKED_ON, OFFICIAL_ADDITION, stageTerms, UNOFFICIAL_RESULTS } from '../provincial/entries.ts';

const SITE = 'https://www.electionspei.ca';

export const authority: SourceEntry = {
  id: 'elections-pei',
  jurisdiction: 'PE',
  nameEn: 'Elections PEI',
  nameFr: 'Élections Î.-P.-É.',
  url: SITE,
  resultsUrl: 'https://results.electionspei.ca',
  voterUrlEn: `${SITE}/provincial-elections`,
  coverage: 'link',
  stageTerms: stageTerms(UNOFFICIAL_RESULTS, OFFICIAL_ADDITION),
  checkedOn: CHECKED_ON,
};
