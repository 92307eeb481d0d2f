import type { Feature } from '../../feature.ts';
import { authority } from './authority.ts';

export const electionsSk: Feature = { catalogue: { sources: [authority] } };
