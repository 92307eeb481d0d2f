import type { SourceEntry } from '../../catalogue/entries.ts';
import { CHECKED_ON, OFFICIAL_ADDITION, stageTerms, UNOFFICIAL_RESULTS } from '../provincial/entries.ts';

const SITE = 'https://electionsyukon.ca';

export const authority: SourceEntry = {
  id: 'elections-yukon',
  jurisdiction: 'YT',
  nameEn: 'Elections Yukon',
  nameFr: 'Élections Yukon',
  url: SITE,
  resultsUrl: `${SITE}/en/2025-general-election-official-results`,
  voterUrlEn: SITE,
  coverage: 'link',
  stageTerms: stageTerms(UNOFFICIAL_RESULTS, OFFICIAL_ADDITION),
  checkedOn: CHECKED_ON,
};
