import { defineText } from './text.ts';

export const productText = defineText(
  {
    name: 'Election Tracker',
    independent: 'Unofficial and independent',
    description:
      'Canadian election results as the authorities publish them, with the source of every number. Unofficial and independent.',
  },
  {
    name: 'Suivi électoral',
    independent: 'Non officiel et indépendant',
    description:
      'Les résultats électoraux canadiens tels que les autorités les publient, avec la source de chaque chiffre. Non officiel et indépendant.',
  },
);
