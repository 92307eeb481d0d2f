import type { Feature } from '../../feature.ts';
import { authority } from './authority.ts';
import { elections } from './elections.ts';
import { parties } from './parties.ts';
import { summaryOfVotes } from './summary.ts';

export const electionsManitoba: Feature = {
  catalogue: { sources: [authority], parties, elections },
  formats: [summaryOfVotes],
};
