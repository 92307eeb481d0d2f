import type { Feature } from '../feature.ts';

export const scheduled: Feature = {};
