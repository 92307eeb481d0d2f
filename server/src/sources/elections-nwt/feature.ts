import type { Feature } from '../../feature.ts';
import { authority } from './authority.ts';

export const electionsNwt: Feature = { catalogue: { sources: [authority] } };
