import type { Feature } from '../../feature.ts';
import { authority } from './authority.ts';

export const electionsNl: Feature = { catalogue: { sources: [authority] } };
