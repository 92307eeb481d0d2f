import type { Address, ElectionEntry } from '../../catalogue/entries.ts';
import { votesOf } from '../provincial/entries.ts';

const { general } = votesOf('SK');
const sourceUrl = 'https://www.elections.sk.ca/reports-data/election-results/';

const pollByPoll = (name: string): Address[] => [
  { format: 'elections-sk-polls', url: `https://cdn.elections.sk.ca/upload/${name}.csv`, when: 'lasting' },
];

export const elections: ElectionEntry[] = [
  general('2024-10-28', 2022, {
    sourceUrl,
    validVotes: 466_930,
    addresses: pollByPoll('2024-GE-POLL-BY-POLL-RESULTS-v1.0'),
  }),
  general('2020-10-26', 2012, {
    sourceUrl,
    validVotes: 441_736,
    addresses: pollByPoll('2020-GE-POLL-BY-POLL-RESULTS-v2.0'),
  }),
];
