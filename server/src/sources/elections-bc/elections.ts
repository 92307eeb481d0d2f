import type { ElectionEntry } from '../../catalogue/entries.ts';
import { votesOf } from '../provincial/entries.ts';

const { general } = votesOf('BC');
const PAGE_2026 = 'https://results.elections.bc.ca/Results_11684_GE-2026-10-24_Candidate.html';
const DATASET = 'https://catalogue.data.gov.bc.ca/dataset/44914a35-de9a-4830-ac48-870001ef8935';

export const elections: ElectionEntry[] = [
  general('2026-10-24', 2023, {
    sourceUrl: PAGE_2026,
    addresses: [
      {
        format: 'elections-bc-csv',
        url: 'https://electionsbcenr.blob.core.windows.net/electionsbcenr/GE-2026-10-24_Candidate.csv',
        when: 'live',
      },
      { format: 'elections-bc-page', url: PAGE_2026, when: 'live' },
    ],
  }),
  general('2024-10-19', 2023, {
    sourceUrl: DATASET,
    validVotes: 2_105_341,
    recounts: ['SRG'],
    addresses: [
      {
        format: 'elections-bc-open-data',
        url: `${DATASET}/resource/4e7be8e3-0805-4f39-87f3-47c4c29e262d/download/provincial_voting_results_by_voting_place.csv`,
        when: 'lasting',
      },
    ],
  }),
];
