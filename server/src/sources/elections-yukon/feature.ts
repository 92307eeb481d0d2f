import type { Feature } from '../../feature.ts';
import { authority } from './authority.ts';
import { elections } from './elections.ts';
import { parties } from './parties.ts';

export const electionsYukon: Feature = { catalogue: { sources: [authority], parties, elections } };
