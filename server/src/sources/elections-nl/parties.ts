import type { PartyEntry } from '../../catalogue/entries.ts';
import { liberals, newDemocrats, partiesOf, progressiveConservatives } from '../provincial/parties.ts';

export const parties: PartyEntry[] = partiesOf(
  'NL',
  [
    progressiveConservatives('Progressive Conservative Party', 'Parti progressiste-conservateur'),
    liberals('Liberal Party', 'Parti libéral'),
    newDemocrats('New Democratic Party', 'Nouveau Parti démocratique'),
  ],
  { none: ['Non-Affiliated'] },
);
