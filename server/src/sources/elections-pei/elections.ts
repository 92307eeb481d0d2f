import type { ElectionEntry } from '../../catalogue/entries.ts';
import { votesOf } from '../provincial/entries.ts';

const { general, byElection } = votesOf('PE');
const SITE = 'https://www.electionspei.ca';

/** The site turns scripts away, so these have no address. */
export const elections: ElectionEntry[] = [
  byElection('2026-07-13', 2017, ['16'], { sourceUrl: `${SITE}/provincial-elections` }),
  general('2023-04-03', 2017, { sourceUrl: `${SITE}/2023-province-wide-summary` }),
];
