import type { Feature } from '../../feature.ts';
import { authority } from './authority.ts';

export const electionsManitoba: Feature = { catalogue: { sources: [authority] } };
