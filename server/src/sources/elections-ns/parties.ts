import type { PartyEntry } from '../../catalogue/entries.ts';
import {
  greens,
  liberals,
  newDemocrats,
  partiesOf,
  progressiveConservatives,
} from '../provincial/parties.ts';

export const parties: PartyEntry[] = partiesOf('NS', [
  progressiveConservatives('Progressive Conservative Party', 'Parti progressiste-conservateur'),
  newDemocrats('Nova Scotia NDP', 'NPD de la Nouvelle-Écosse', 'NSNDP'),
  liberals('Nova Scotia Liberal Party', 'Parti libéral de la Nouvelle-Écosse'),
  greens('Green Party of Nova Scotia', 'Parti vert de la Nouvelle-Écosse'),
]);
