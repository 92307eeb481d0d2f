import type { PartyEntry } from '../../catalogue/entries.ts';
import {
  greens,
  liberals,
  newDemocrats,
  partiesOf,
  progressiveConservatives,
} from '../provincial/parties.ts';

/** The colours are those of the authority's results page. */
export const parties: PartyEntry[] = partiesOf('PE', [
  {
    ...progressiveConservatives('Progressive Conservative Party', 'Parti progressiste-conservateur'),
    colour: '#0168C7',
  },
  { ...liberals('Liberal Party', 'Parti libéral'), colour: '#D51F24' },
  { ...greens('Green Party', 'Parti vert'), colour: '#68AD2E' },
  { ...newDemocrats('New Democratic Party', 'Nouveau Parti démocratique'), colour: '#F26722' },
]);
