import type { Address, ElectionEntry } from '../../catalogue/entries.ts';
import { votesOf } from '../provincial/entries.ts';

const { general, byElection } = votesOf('QC');

export const DATA = 'https://donnees.electionsquebec.qc.ca/production/provincial';
const PAGES = 'https://www.electionsquebec.qc.ca/resultats-et-statistiques';
const FORMAT = 'elections-quebec-results';

export const liveAddress = (site = DATA): Address => ({
  format: FORMAT,
  url: `${site}/resultats/resultats.json`,
  when: 'live',
});

/** `folder` is `gen` or `part`, then the voting day. */
export const archiveAddress = (folder: string, site = DATA): Address => ({
  format: FORMAT,
  url: `${site}/resultats/archives/${folder}/resultats.json`,
  when: 'lasting',
});

// No totals are held: the authority revises its archives without notice, and each file is checked against its own.
const archived = (date: string, map: number, ...more: Address[]): ElectionEntry =>
  general(date, map, {
    sourceUrl: `${PAGES}/resultats-generales/${date}/`,
    addresses: [archiveAddress(`gen${date}`), ...more],
  });

const partial = (date: string, code: string): ElectionEntry =>
  byElection(date, 2017, [code], { sourceUrl: `${PAGES}/`, addresses: [archiveAddress(`part${date}`)] });

export const elections: ElectionEntry[] = [
  archived('2026-10-05', 2026, liveAddress()),
  partial('2026-02-23', '918'),
  partial('2025-08-11', '144'),
  partial('2025-03-17', '542'),
  partial('2023-10-02', '702'),
  partial('2023-03-13', '326'),
  archived('2022-10-03', 2017),
  archived('2018-10-01', 2017),
];
