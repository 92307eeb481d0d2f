import type { Feature } from '../../feature.ts';

export const polls: Feature = {};
