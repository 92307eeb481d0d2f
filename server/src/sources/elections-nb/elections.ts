import type { ElectionEntry } from '../../catalogue/entries.ts';
import { votesOf } from '../provincial/entries.ts';

const { general } = votesOf('NB');
const sourceUrl = 'https://www.electionsnb.ca/content/enb/en/resources/publications/election-results.html';

/** The authority takes a night's file down afterwards, so a past vote has no address. */
export const elections: ElectionEntry[] = [
  general('2024-10-21', 2024, { sourceUrl }),
  general('2018-09-24', 2014, { sourceUrl }),
];
