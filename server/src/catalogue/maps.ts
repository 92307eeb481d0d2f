import type { Jurisdiction } from '@election-tracker/core/model/basics';
import type { MapEntry } from './entries.ts';

/** For each jurisdiction, its maps as the year they were drawn and their number of ridings, the current one first. */
const DRAWN: Record<Jurisdiction, [year: number, ridingCount: number][]> = {
  federal: [
    [2023, 343],
    [2013, 338],
  ],
  NL: [[2015, 40]],
  PE: [[2017, 27]],
  NS: [
    [2026, 56],
    [2019, 55],
  ],
  NB: [
    [2024, 49],
    [2014, 49],
  ],
  QC: [
    [2026, 127],
    [2017, 125],
  ],
  ON: [[2018, 124]],
  MB: [[2018, 57]],
  SK: [
    [2022, 61],
    [2012, 61],
  ],
  AB: [[2017, 87]],
  BC: [
    [2023, 93],
    [2015, 87],
  ],
  YT: [
    [2024, 21],
    [2015, 19],
  ],
  NT: [[2013, 19]],
  NU: [[2025, 22]],
};

export const maps: MapEntry[] = (Object.keys(DRAWN) as Jurisdiction[]).flatMap((jurisdiction) =>
  DRAWN[jurisdiction].map(([year, ridingCount], age) => ({
    id: `${jurisdiction === 'federal' ? 'ca' : jurisdiction.toLowerCase()}-${year}`,
    jurisdiction,
    ridingCount,
    current: age === 0,
  })),
);
