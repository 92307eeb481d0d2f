import type { Feature } from '../../feature.ts';
import { authority } from './authority.ts';

export const electionsOntario: Feature = { catalogue: { sources: [authority] } };
