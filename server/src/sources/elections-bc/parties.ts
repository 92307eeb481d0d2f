import type { PartyEntry } from '../../catalogue/entries.ts';
import { greens, minor, newDemocrats, partiesOf } from '../provincial/parties.ts';

/** The colours are those of the authority's results page. */
export const parties: PartyEntry[] = partiesOf(
  'BC',
  [
    {
      slug: 'con',
      colour: '#004AAD',
      name: ['Conservative Party of BC', 'Parti conservateur de la C.-B.'],
      short: ['Conservative', 'Conservateur'],
      letters: ['CON', 'CON'],
      labels: ['Conservative Party', 'CP'],
    },
    { ...newDemocrats('BC NDP', 'NPD de la C.-B.'), colour: '#FF6633' },
    { ...greens('BC Green Party', 'Parti vert de la C.-B.', 'GP'), colour: '#009A44' },
    minor(
      'CHP',
      'Christian Heritage Party of BC',
      'Christian Heritage Party of BC',
      'Christian Heritage Party of B.C.',
    ),
    minor('COMM', 'Communist Party of BC'),
    minor('FPBC', 'Freedom Party of BC'),
    minor('LBN', 'Libertarian'),
  ],
  { none: ['Other', 'Unaffiliated'] },
);
