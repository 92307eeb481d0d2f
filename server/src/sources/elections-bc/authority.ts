import type { SourceEntry } from '../../catalogue/entries.ts';
import { CHECKED_ON, stageTerms } from '../provincial/entries.ts';

const SITE = 'https://elections.bc.ca';

export const authority: SourceEntry = {
  id: 'elections-bc',
  jurisdiction: 'BC',
  nameEn: 'Elections BC',
  nameFr: 'Élections C.-B.',
  url: SITE,
  resultsUrl: `${SITE}/resources/results/provincial-election-results/`,
  voterUrlEn: `${SITE}/voting/`,
  coverage: 'live',
  noticeEn: 'Contains information licenced under the Elections BC Open Data Licence.',
  noticeFr: 'Contient de l’information visée par la licence de données ouvertes d’Elections BC.',
  stageTerms: stageTerms(
    { en: 'Initial count', fr: 'Dépouillement initial' },
    { en: 'Final count', fr: 'Dépouillement final' },
  ),
  checkedOn: CHECKED_ON,
};
