import type { Feature } from '../../feature.ts';
import { authority } from './authority.ts';

export const electionsPei: Feature = { catalogue: { sources: [authority] } };
