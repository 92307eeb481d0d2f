import { type } from 'arktype';
import { Jurisdiction } from './basics.ts';

export const NEUTRAL_COLOUR = '#808080';

export const Party = type({
  id: 'string',
  jurisdiction: Jurisdiction,
  nameEn: 'string',
  nameFr: 'string',
  shortEn: 'string',
  shortFr: 'string',
  lettersEn: 'string',
  lettersFr: 'string',
  colour: type(/^#[0-9A-Fa-f]{6}$/).as<string>(),
  independent: type('boolean').describe('true for a label that is no party: its candidates are never pooled'),
});
export type Party = typeof Party.infer;
