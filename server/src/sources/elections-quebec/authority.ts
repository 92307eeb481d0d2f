import type { SourceEntry } from '../../catalogue/entries.ts';
import { CHECKED_ON, PRELIMINARY_RESULTS, stageTerms } from '../provincial/entries.ts';

const SITE = 'https://www.electionsquebec.qc.ca';

export const authority: SourceEntry = {
  id: 'elections-quebec',
  jurisdiction: 'QC',
  nameEn: 'Élections Québec',
  nameFr: 'Élections Québec',
  url: SITE,
  resultsUrl: `${SITE}/resultats-et-statistiques/`,
  voterUrlEn: `${SITE}/en/vote/`,
  voterUrlFr: `${SITE}/voter/`,
  coverage: 'live',
  // The licence requires these words, and has no English version.
  noticeFr:
    "Comprend des données ouvertes octroyées sous la licence d'utilisation des données ouvertes du directeur général des élections disponible à l'adresse Web dgeq.org. L'octroi de la licence n'implique aucune approbation par le directeur général des élections de l'utilisation des données ouvertes qui en est faite.",
  stageTerms: stageTerms(PRELIMINARY_RESULTS, { en: 'Addition of the votes', fr: 'Recensement des votes' }),
  checkedOn: CHECKED_ON,
};
