import type { Jurisdiction } from '@election-tracker/core/model/basics';

const TERRITORIES: readonly Jurisdiction[] = ['YT', 'NT', 'NU'];

export const levelOf = (jurisdiction: Jurisdiction): 'federal' | 'provincial' | 'territorial' =>
  jurisdiction === 'federal' ? 'federal' : TERRITORIES.includes(jurisdiction) ? 'territorial' : 'provincial';
