import type { SourceEntry } from '../../catalogue/entries.ts';
import { CHECKED_ON, stageTerms } from '../provincial/entries.ts';

const SITE = 'https://www.elections.sk.ca';

export const authority: SourceEntry = {
  id: 'elections-sk',
  jurisdiction: 'SK',
  nameEn: 'Elections Saskatchewan',
  nameFr: 'Élections Saskatchewan',
  url: SITE,
  resultsUrl: `${SITE}/reports-data/election-results/`,
  voterUrlEn: `${SITE}/voters/registration/`,
  coverage: 'official',
  stageTerms: stageTerms(
    { en: 'Preliminary count', fr: 'Dépouillement préliminaire' },
    { en: 'Final count', fr: 'Dépouillement final' },
  ),
  checkedOn: CHECKED_ON,
};
