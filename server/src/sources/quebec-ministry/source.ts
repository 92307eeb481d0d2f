import type { SourceEntry } from '../../catalogue/entries.ts';

export const ministry: SourceEntry = {
  id: 'quebec-ministry',
  jurisdiction: null,
  nameEn: 'Quebec Ministry of Municipal Affairs and Housing',
  nameFr: 'Ministère des Affaires municipales et de l’Habitation',
  url: 'https://www.donneesquebec.ca/recherche/dataset/resultats-des-elections-municipales-generales',
  coverage: 'official',
  noticeEn:
    'Results of general municipal elections, Ministère des Affaires municipales et de l’Habitation, under CC BY 4.0; rearranged by post. Returning officers supply them voluntarily, and each municipality’s own record prevails.',
  noticeFr:
    'Résultats des élections municipales générales, ministère des Affaires municipales et de l’Habitation, sous licence CC BY 4.0; regroupés par poste. Ils sont transmis volontairement par les présidences d’élection, et le registre de chaque municipalité prévaut.',
  checkedOn: '2027-01-06',
};
