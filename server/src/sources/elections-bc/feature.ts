import type { Feature } from '../../feature.ts';
import { authority } from './authority.ts';

export const electionsBc: Feature = { catalogue: { sources: [authority] } };
