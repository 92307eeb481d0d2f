import type { Feature } from '../feature.ts';

export const municipal: Feature = {};
