import type { SourceEntry } from '../../catalogue/entries.ts';
import { CHECKED_ON, OFFICIAL_ADDITION, stageTerms, UNOFFICIAL_RESULTS } from '../provincial/entries.ts';

const SITE = 'https://electionsnovascotia.ca';

export const authority: SourceEntry = {
  id: 'elections-ns',
  jurisdiction: 'NS',
  nameEn: 'Elections Nova Scotia',
  nameFr: 'Élections Nouvelle-Écosse',
  url: SITE,
  resultsUrl: `${SITE}/GeneralElection_42nd`,
  voterUrlEn: 'https://enstools.electionsnovascotia.ca/edinfo/',
  coverage: 'official',
  stageTerms: stageTerms(UNOFFICIAL_RESULTS, OFFICIAL_ADDITION),
  checkedOn: CHECKED_ON,
};
