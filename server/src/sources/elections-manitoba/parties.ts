import type { PartyEntry } from '../../catalogue/entries.ts';
import {
  greens,
  liberals,
  minor,
  newDemocrats,
  partiesOf,
  progressiveConservatives,
} from '../provincial/parties.ts';

export const parties: PartyEntry[] = partiesOf('MB', [
  newDemocrats('Manitoba NDP', 'NPD du Manitoba'),
  progressiveConservatives('Progressive Conservative Party', 'Parti progressiste-conservateur'),
  liberals('Manitoba Liberal Party', 'Parti libéral du Manitoba', 'MLP'),
  greens('Green Party of Manitoba', 'Parti vert du Manitoba', 'GPM'),
  minor('CPC-M', 'Communist Party', 'Parti communiste'),
  minor('KP', 'Keystone Party'),
  minor('MP', 'Manitoba Party'),
]);
