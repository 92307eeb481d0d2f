import type { Feature } from '../../feature.ts';
import { authority } from './authority.ts';

export const electionsYukon: Feature = { catalogue: { sources: [authority] } };
