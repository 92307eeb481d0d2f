import type { Language } from '@election-tracker/core/model/basics';
import type { Petition } from '@election-tracker/core/model/petition';
import { NBSP } from '@election-tracker/core/text/numbers';
import { either } from '@election-tracker/core/text/text';

/** By the real clock. Only a saved list still holds such a petition. */
export const hasClosed = ({ closesAt }: Pick<Petition, 'closesAt'>, nowMs: number): boolean =>
  Date.parse(closesAt) <= nowMs;

export const isTitledIn = ({ titleEn, titleFr }: Petition, language: Language): boolean =>
  (language === 'fr' ? titleFr : titleEn) !== '';

export const categoryOf = ({ categoryEn, categoryFr }: Petition, language: Language): string =>
  either(language, categoryEn, categoryFr);

/** No line starts with the dot between two keywords. */
export const keywordsOf = ({ titleEn, titleFr }: Petition, language: Language): string =>
  either(language, titleEn, titleFr).replaceAll(' · ', `${NBSP}· `);
