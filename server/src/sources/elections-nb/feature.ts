import type { Feature } from '../../feature.ts';
import { authority } from './authority.ts';

export const electionsNb: Feature = { catalogue: { sources: [authority] } };
