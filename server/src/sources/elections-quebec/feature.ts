import type { Feature } from '../../feature.ts';
import { authority } from './authority.ts';

export const electionsQuebec: Feature = { catalogue: { sources: [authority] } };
