import type { SourceEntry } from '../../catalogue/entries.ts';
import { CHECKED_ON, PRELIMINARY_RESULTS, stageTerms } from '../provincial/entries.ts';

const SITE = 'https://www.elections.nu.ca';

export const authority: SourceEntry = {
  id: 'elections-nunavut',
  jurisdiction: 'NU',
  nameEn: 'Elections Nunavut',
  nameFr: 'Élections Nunavut',
  url: SITE,
  resultsUrl: `${SITE}/en/2025-territorial-general-elections`,
  voterUrlEn: SITE,
  coverage: 'link',
  stageTerms: stageTerms(PRELIMINARY_RESULTS, {
    en: 'Verification by the returning officer',
    fr: 'Vérification par la direction du scrutin',
  }),
  checkedOn: CHECKED_ON,
};
