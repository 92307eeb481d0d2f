import type { Feature } from '../../feature.ts';
import { partiesOf } from '../provincial/parties.ts';
import { authority } from './authority.ts';
import { elections } from './elections.ts';

/** Its consensus government has no parties. */
export const electionsNwt: Feature = {
  catalogue: { sources: [authority], parties: partiesOf('NT', []), elections },
};
