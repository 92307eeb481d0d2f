import type { ElectionEntry } from '../../catalogue/entries.ts';
import { votesOf } from '../provincial/entries.ts';

const { general } = votesOf('YT');

/** The site turns scripts away, so this has no address. */
export const elections: ElectionEntry[] = [
  general('2025-11-03', 2024, {
    sourceUrl: 'https://electionsyukon.ca/en/2025-general-election-official-results',
  }),
];
