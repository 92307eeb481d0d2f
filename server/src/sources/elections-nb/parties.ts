import type { PartyEntry } from '../../catalogue/entries.ts';
import {
  greens,
  liberals,
  newDemocrats,
  partiesOf,
  progressiveConservatives,
} from '../provincial/parties.ts';

export const parties: PartyEntry[] = partiesOf('NB', [
  liberals('Liberal Party', 'Parti Libéral', 'L'),
  progressiveConservatives(
    'Progressive Conservative Party of New Brunswick',
    'Parti Progressiste-Conservateur du Nouveau-Brunswick',
  ),
  greens('Green Party', 'Parti Vert', 'PVNBGP', 'Parti Vert N.B. Green Party'),
  newDemocrats(
    'New Brunswick New Democratic Party',
    'Nouveau Parti démocratique du Nouveau-Brunswick',
    'NBNDP',
  ),
  {
    slug: 'panb',
    colour: '#6A3D9A',
    name: ['People’s Alliance of New Brunswick', 'Alliance des gens du Nouveau-Brunswick'],
    short: ['People’s Alliance', 'Alliance des gens'],
    letters: ['PANB', 'AGNB'],
    labels: [],
  },
]);
