import type { Feature } from '../../feature.ts';
import { authority } from './authority.ts';

export const electionsNunavut: Feature = { catalogue: { sources: [authority] } };
