import type { Address, ElectionEntry } from '../../catalogue/entries.ts';
import { votesOf } from '../provincial/entries.ts';

const { general, byElection } = votesOf('ON');
const sourceUrl = 'https://results.elections.on.ca';

/** The two numbers change at every general election, and cannot be computed. */
const tabulation = (group: number, output: number): Address[] => [
  {
    format: 'elections-ontario-official',
    url: `${sourceUrl}/api/report-groups/${group}/report-outputs/${output}/csv`,
    when: 'lasting',
  },
];

/** A by-election has no file of its own: it comes in that of the next general election. */
export const elections: ElectionEntry[] = [
  byElection('2026-09-03', 2018, ['098'], {
    sourceUrl: 'https://www.elections.on.ca/en/election-results.html',
  }),
  general('2025-02-27', 2018, { sourceUrl, addresses: tabulation(48, 1096), validVotes: 5_022_142 }),
  byElection('2024-09-19', 2018, ['006'], { sourceUrl }),
  byElection('2024-05-02', 2018, ['050', '059'], { sourceUrl }),
  byElection('2023-11-30', 2018, ['047'], { sourceUrl }),
  byElection('2023-07-27', 2018, ['043', '095'], { sourceUrl }),
  byElection('2023-03-16', 2018, ['036'], { sourceUrl }),
  general('2022-06-02', 2018, { sourceUrl, addresses: tabulation(45, 1050) }),
];
