import type { Feature } from '../../feature.ts';
import { authority } from './authority.ts';
import { candidatesFeeds, quebecCandidates, quebecSettings } from './candidates.ts';
import { elections } from './elections.ts';
import { parties } from './parties.ts';
import { rehearse } from './rehearse.ts';
import { quebecResults } from './results.ts';

export const electionsQuebec: Feature = {
  catalogue: { sources: [authority], parties, elections },
  settings: [quebecSettings],
  formats: [quebecResults, quebecCandidates],
  feeds: candidatesFeeds,
  rehearse,
};
