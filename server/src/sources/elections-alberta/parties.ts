import type { PartyEntry } from '../../catalogue/entries.ts';
import { greens, liberals, minor, newDemocrats, partiesOf } from '../provincial/parties.ts';

/** Smaller parties show under the codes that the authority's files give them. */
export const parties: PartyEntry[] = partiesOf('AB', [
  {
    slug: 'ucp',
    colour: '#005D7C',
    name: ['United Conservative Party', 'Parti conservateur uni'],
    short: ['UCP', 'PCU'],
    letters: ['UCP', 'PCU'],
    labels: ['United Conservative'],
  },
  { ...newDemocrats('Alberta NDP', 'NPD de l’Alberta'), colour: '#F4821F' },
  liberals('Alberta Liberal Party', 'Parti libéral de l’Alberta'),
  greens('Green Party of Alberta', 'Parti vert de l’Alberta', 'GPA'),
  { ...minor('AP', 'Alberta Party', 'Parti albertain'), colour: '#00AEEF' },
]);
