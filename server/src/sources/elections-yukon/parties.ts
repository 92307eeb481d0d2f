import type { PartyEntry } from '../../catalogue/entries.ts';
import { liberals, newDemocrats, partiesOf } from '../provincial/parties.ts';

export const parties: PartyEntry[] = partiesOf('YT', [
  {
    slug: 'yp',
    colour: '#1B4C9E',
    name: ['Yukon Party', 'Parti du Yukon'],
    short: ['Yukon Party', 'Parti du Yukon'],
    letters: ['YP', 'PY'],
    labels: [],
  },
  newDemocrats('Yukon NDP', 'NPD du Yukon', 'Yukon New Democratic Party'),
  liberals('Yukon Liberal Party', 'Parti libéral du Yukon'),
]);
