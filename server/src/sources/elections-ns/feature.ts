import type { Feature } from '../../feature.ts';
import { authority } from './authority.ts';

export const electionsNs: Feature = { catalogue: { sources: [authority] } };
