import type { Feature } from '../../feature.ts';
import { authority } from './authority.ts';
import { elections } from './elections.ts';
import { officialTabulation } from './official.ts';
import { parties } from './parties.ts';

export const electionsOntario: Feature = {
  catalogue: { sources: [authority], parties, elections },
  formats: [officialTabulation],
};
