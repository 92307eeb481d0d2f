import type { RenameEntry } from '../../catalogue/entries.ts';

/** Ridings that Parliament renamed in 2026, keeping their numbers and boundaries. Their new French names are not known. */
const RENAMED_IN_2026 = {
  10002: 'Cape Spear—Mount Pearl—Paradise',
  10003: 'Coast of Bays—Central—Notre Dame',
  10007: 'The Eastern Peninsulas',
  12007: "Halifax West—Peggy's Cove",
  13009: 'New Brunswick Southwest',
  24005: 'Argenteuil—Papineau—Des Collines',
  24007: 'Vallée-du-Haut-Saint-Laurent',
  24030: 'Jonquière—Hébertville—Pays-des-Bleuets',
  24041: 'Longueuil—Charles-LeMoyne—Greenfield Park',
  24058: 'Saint-Augustin—Portneuf—Jacques-Cartier',
  24061: 'Richmond—Arthabaska—des-Sources',
  24062: 'Rimouski-Neigette—Mitis—Matapédia—Les Basques',
  35015: 'Brantford—Brant South',
  35069: 'York—South Simcoe',
  35120: 'North York',
  47010: 'Saskatoon East',
  59004: 'Cariboo—Prince George—Omineca',
};

export const renames: RenameEntry[] = Object.entries(RENAMED_IN_2026).map(([code, nameEn]) => ({
  mapId: 'ca-2023',
  code,
  nameEn,
  sourceUrl: 'https://www.ourcommons.ca/Members/en/constituencies',
  checkedOn: '2027-01-06',
}));
