import type { SourceEntry } from '../../catalogue/entries.ts';
import { CHECKED_ON, stageTerms } from '../provincial/entries.ts';

const SITE = 'https://www.elections.on.ca';

export const authority: SourceEntry = {
  id: 'elections-ontario',
  jurisdiction: 'ON',
  nameEn: 'Elections Ontario',
  nameFr: 'Élections Ontario',
  url: SITE,
  resultsUrl: 'https://results.elections.on.ca',
  voterUrlEn: 'https://voterinformationservice.elections.on.ca',
  coverage: 'official',
  // Its terms forbid scraping, and copying beyond personal use, without written consent.
  needsConsent: true,
  noticeEn:
    'Ontario figures are a copy of results published by Elections Ontario, which has not endorsed this app.',
  noticeFr:
    'Les chiffres de l’Ontario sont une copie de résultats publiés par Élections Ontario, qui ne cautionne pas cette application.',
  stageTerms: stageTerms(
    { en: 'Unofficial election results', fr: 'Résultats non officiels' },
    { en: 'Official tabulation', fr: 'Compilation officielle' },
  ),
  checkedOn: CHECKED_ON,
};
