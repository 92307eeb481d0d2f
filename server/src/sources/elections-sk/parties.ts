import type { PartyEntry } from '../../catalogue/entries.ts';
import { minor, newDemocrats, partiesOf } from '../provincial/parties.ts';

export const parties: PartyEntry[] = partiesOf('SK', [
  {
    slug: 'sp',
    colour: '#00583F',
    name: ['Saskatchewan Party', 'Parti saskatchewanais'],
    short: ['Sask. Party', 'Parti sask.'],
    letters: ['SP', 'PS'],
    labels: [],
  },
  newDemocrats('Saskatchewan NDP', 'NPD de la Saskatchewan'),
  minor('BPSK', 'Buffalo Party', 'Buffalo Party', 'BP'),
  minor('PC', 'Progressive Conservative Party', 'Parti progressiste-conservateur'),
  minor('SGP', 'Saskatchewan Green Party', 'Parti vert de la Saskatchewan'),
  minor('SPP', 'Saskatchewan Progress Party'),
  minor('SUP', 'Saskatchewan United Party'),
]);
