import type { PartyEntry } from '../../catalogue/entries.ts';
import {
  greens,
  liberals,
  minor,
  newDemocrats,
  partiesOf,
  progressiveConservatives,
} from '../provincial/parties.ts';

/** The codes and names are those of the authority's list of political interests. */
export const parties: PartyEntry[] = partiesOf(
  'ON',
  [
    progressiveConservatives(
      'Progressive Conservative Party of Ontario',
      'Parti progressiste-conservateur de l’Ontario',
      'PCP',
      'PC Party of Ontario',
    ),
    {
      ...newDemocrats(
        'New Democratic Party of Ontario',
        'Nouveau Parti démocratique de l’Ontario',
        'Ontario NDP/NPD',
      ),
      colour: '#F58220',
    },
    liberals('Ontario Liberal Party', 'Parti libéral de l’Ontario'),
    greens('Green Party of Ontario', 'Parti Vert de l’Ontario', 'GPO'),
    minor('BEN', 'Public Benefit Party of Ontario', 'Parti d’Intérêt Public de l’Ontario'),
    minor('CCP', 'Canadians’ Choice Party', 'Le Parti du choix des Canadiens et Canadiennes'),
    minor('CEN', 'Ontario Centrist Party', 'Ontario Parti Centriste'),
    minor('COM', 'Communist Party of Canada (Ontario)', 'Parti communiste du Canada (Ontario)'),
    minor('ERP', 'Electoral Reform Party', 'Parti Réforme Électorale', 'ERO'),
    minor('FRE', 'Freedom Party of Ontario', 'Parti de la Liberté - Ontario'),
    minor('FRP', 'Family Rights Party'),
    minor('LTN', 'Ontario Libertarian Party', 'Parti libertarien de l’Ontario'),
    minor('MOD', 'Ontario Moderate Party'),
    minor(
      'NAP',
      'None of the Above Direct Democracy Party',
      'Aucune de ces Réponses Démocratie Directe Parti',
    ),
    minor('NBO', 'New Blue Party of Ontario', 'Nouveau parti bleu de l’Ontario'),
    minor('NRT', 'Northern Ontario Party', 'Parti De L’Ontario Nord'),
    minor('OAL', 'Ontario Alliance', 'Alliance de l’Ontario'),
    minor('ONP', 'Ontario Party', 'Parti Ontario'),
    minor(
      'PPF',
      'People’s Progressive Common Front of Ontario',
      'Front populaire progressiste commun de l’Ontario',
    ),
    minor('PPR', 'Populist Party Ontario', 'Parti Populiste Ontario'),
    minor('PRP', 'Progress Party Ontario', 'Parti Progrès de l’Ontario'),
    minor('PSN', 'Party for People with Special Needs', 'Parti pour les gens qui ont des besoins spéciaux'),
    minor('SNS', 'Stop the New Sex-Ed Agenda'),
  ],
  { none: ['NA'] },
);
