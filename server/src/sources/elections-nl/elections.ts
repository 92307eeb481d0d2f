import type { ElectionEntry } from '../../catalogue/entries.ts';
import { votesOf } from '../provincial/entries.ts';

const { general } = votesOf('NL');
const SERVICES = 'https://services8.arcgis.com/aCyQID5qQcyrJMm2/arcgis/rest/services';

export const elections: ElectionEntry[] = [
  general('2025-10-14', 2015, {
    sourceUrl: 'https://www.elections.gov.nl.ca/2025-general-election-official-results/',
    addresses: [
      {
        format: 'elections-nl-dashboard',
        url: `${SERVICES}/2025_NL_Provincial_Election_Votes_by_Candidate_view/FeatureServer/0/query?where=1%3D1&outFields=*&f=json`,
        when: 'lasting',
        // The authority announced its official addition on 2025-10-20.
        options: { countEnded: true },
      },
    ],
  }),
];
