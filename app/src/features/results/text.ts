import { defineText } from '@election-tracker/core/text/text';

export const resultsText = defineText(
  { chooseElection: 'Choose an election', notAvailable: 'Results not available' },
  { chooseElection: 'Choisir une élection', notAvailable: 'Résultats non disponibles' },
);
