import type { Feature } from './feature.ts';
import { lookup } from './lookup/feature.ts';
import { maps } from './maps/feature.ts';
import { municipal } from './municipal/feature.ts';
import { operations } from './operations/feature.ts';
import { pages } from './pages/feature.ts';
import { push } from './push/feature.ts';
import { results } from './results/feature.ts';
import { scheduled } from './scheduled/feature.ts';
import { electionsCanada } from './sources/elections-canada/feature.ts';
import { houseOfCommons } from './sources/house-of-commons/feature.ts';
import { polls } from './sources/polls/feature.ts';
import { provinces } from './sources/provinces.ts';

/** Publishers run in this order, so one may read the documents of those before it. */
export const features: readonly Feature[] = [
  operations,
  results,
  electionsCanada,
  ...provinces,
  houseOfCommons,
  polls,
  maps,
  lookup,
  municipal,
  scheduled,
  push,
  pages,
];
