import type { SourceEntry } from '../../catalogue/entries.ts';
import { CHECKED_ON, stageTerms, UNOFFICIAL_RESULTS } from '../provincial/entries.ts';

const SITE = 'https://www.elections.ab.ca';

export const authority: SourceEntry = {
  id: 'elections-alberta',
  jurisdiction: 'AB',
  nameEn: 'Elections Alberta',
  nameFr: 'Élections Alberta',
  url: SITE,
  resultsUrl: 'https://officialresults.elections.ab.ca',
  voterUrlEn: `${SITE}/voters/`,
  coverage: 'live',
  noticeEn: 'Alberta figures are reproduced from Elections Alberta. This copy is not the official version.',
  noticeFr:
    'Les chiffres de l’Alberta sont reproduits d’Élections Alberta. Cette copie n’est pas la version officielle.',
  stageTerms: stageTerms(UNOFFICIAL_RESULTS, { en: 'Official count', fr: 'Dépouillement officiel' }),
  checkedOn: CHECKED_ON,
};
