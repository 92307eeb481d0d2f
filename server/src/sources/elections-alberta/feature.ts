import type { Feature } from '../../feature.ts';
import { authority } from './authority.ts';
import { elections } from './elections.ts';
import { liveResults } from './live.ts';
import { parties } from './parties.ts';
import { statementOfVote } from './statement.ts';

export const electionsAlberta: Feature = {
  catalogue: { sources: [authority], parties, elections },
  formats: [statementOfVote, liveResults],
};
