import type { ElectionEntry } from '../../catalogue/entries.ts';
import { votesOf } from '../provincial/entries.ts';

const { general, byElection } = votesOf('NS');
const SITE = 'https://electionsnovascotia.ca';

export const elections: ElectionEntry[] = [
  byElection('2026-06-23', 2026, ['56'], { sourceUrl: SITE }),
  general('2024-11-26', 2019, {
    sourceUrl: `${SITE}/GeneralElection_42nd`,
    addresses: [
      {
        format: 'elections-ns-polls',
        url: `${SITE}/files/GeneralElection_42nd/42PGE_PollbyPoll_AllEDs_TurnOut_FINAL.xlsx`,
        when: 'lasting',
      },
    ],
  }),
];
