import type { Language } from '@election-tracker/core/model/basics';
import type { Petition } from '@election-tracker/core/model/petition';
import { NBSP } from '@election-tracker/core/text/numbers';
import { either } from '@election-tracker/core/text/text';

export const categoryOf = ({ categoryEn, categoryFr }: Petition, language: Language): string =>
  either(language, categoryEn, categoryFr);

/** No line starts with the dot between two keywords. */
export const keywordsOf = ({ titleEn, titleFr }: Petition, language: Language): string =>
  either(language, titleEn, titleFr).replaceAll(' · ', `${NBSP}· `);
