import type { Feature } from '../../feature.ts';
import { authority } from './authority.ts';
import { dashboard } from './dashboard.ts';
import { elections } from './elections.ts';
import { parties } from './parties.ts';

export const electionsNl: Feature = {
  catalogue: { sources: [authority], parties, elections },
  formats: [dashboard],
};
