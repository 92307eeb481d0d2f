import type { Feature } from '../feature.ts';

export const lookup: Feature = {};
