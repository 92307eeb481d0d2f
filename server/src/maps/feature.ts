import type { Feature } from '../feature.ts';

export const maps: Feature = {};
