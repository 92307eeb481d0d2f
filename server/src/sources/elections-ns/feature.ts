import type { Feature } from '../../feature.ts';
import { authority } from './authority.ts';
import { elections } from './elections.ts';
import { parties } from './parties.ts';
import { pollByPoll } from './poll-by-poll.ts';

export const electionsNs: Feature = {
  catalogue: { sources: [authority], parties, elections },
  formats: [pollByPoll],
};
