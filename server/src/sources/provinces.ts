import type { Feature } from '../feature.ts';

export const provinces: readonly Feature[] = [];
