import type { Feature } from '../../feature.ts';

export const houseOfCommons: Feature = {};
