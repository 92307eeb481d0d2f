import type { Feature } from '../../feature.ts';
import { authority } from './authority.ts';

export const electionsAlberta: Feature = { catalogue: { sources: [authority] } };
