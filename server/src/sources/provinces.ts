import type { Feature } from '../feature.ts';
import { electionsAlberta } from './elections-alberta/feature.ts';
import { electionsBc } from './elections-bc/feature.ts';
import { electionsManitoba } from './elections-manitoba/feature.ts';
import { electionsNb } from './elections-nb/feature.ts';
import { electionsNl } from './elections-nl/feature.ts';
import { electionsNs } from './elections-ns/feature.ts';
import { electionsNunavut } from './elections-nunavut/feature.ts';
import { electionsNwt } from './elections-nwt/feature.ts';
import { electionsOntario } from './elections-ontario/feature.ts';
import { electionsPei } from './elections-pei/feature.ts';
import { electionsQuebec } from './elections-quebec/feature.ts';
import { electionsSk } from './elections-sk/feature.ts';
import { electionsYukon } from './elections-yukon/feature.ts';
import { enteredResults } from './results-table/feature.ts';

export const provinces: readonly Feature[] = [
  electionsNl,
  electionsPei,
  electionsNs,
  electionsNb,
  electionsQuebec,
  electionsOntario,
  electionsManitoba,
  electionsSk,
  electionsAlberta,
  electionsBc,
  electionsYukon,
  electionsNwt,
  electionsNunavut,
  enteredResults,
];
