import type { ElectionEntry } from '../../catalogue/entries.ts';
import { votesOf } from '../provincial/entries.ts';

const { general, byElection } = votesOf('AB');
const OFFICIAL = 'https://officialresults.elections.ab.ca/orResultsPGE.cfm';

export const elections: ElectionEntry[] = [
  byElection('2026-09-14', 2017, ['23'], {
    sourceUrl: 'https://results.elections.ab.ca/8486',
    addresses: [
      {
        format: 'elections-alberta-live',
        url: 'https://results.elections.ab.ca/data/8486?version=3.0.0',
        when: 'live',
      },
    ],
  }),
  general('2023-05-29', 2017, {
    sourceUrl: `${OFFICIAL}?EventId=101`,
    validVotes: 1_764_915,
    addresses: [
      {
        format: 'elections-alberta-statement',
        url: 'https://www.elections.ab.ca/uploads/2023-Provincial-General-Election-Statement-of-Vote.xlsx',
        when: 'lasting',
      },
    ],
  }),
  general('2019-04-16', 2017, { sourceUrl: `${OFFICIAL}?EventId=60`, validVotes: 1_896_542 }),
];
