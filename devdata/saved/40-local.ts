import { readFile } from 'node:fs/promises';
import { ministryFileOf } from '@election-tracker/server/sources/quebec-ministry/feed';
import { RESULTS } from '@election-tracker/server/sources/toronto/feeds';
import {
  ALBERTA_URL,
  albertaTable,
  CIVICINFO_URL,
  civicInfoTable,
  FEDERAL_INDEX_URL,
  federalCandidatesTable,
  TORONTO_LIST_URL,
  torontoTable,
} from '../municipal-tables.ts';
import { GATHERED_AT, type SavedFile, type SavedStep, savedFile } from '../saved-step.ts';

const table = (name: string, url: string, convert: SavedFile['convert']): SavedStep =>
  savedFile(`municipal/derived/${name}`, { format: 'municipal-table', url, savedAt: GATHERED_AT, convert });

const TORONTO_MAYORS = 'toronto-2026-mayorCandidates.json';

export const steps: SavedStep[] = [
  savedFile('elections-canada/derived/candidates-by-2026-12-07.csv', {
    format: 'candidates-table',
    url: FEDERAL_INDEX_URL,
    savedAt: GATHERED_AT,
    convert: (bytes) => federalCandidatesTable(bytes, 'fed-by-2026-12-07'),
  }),
  savedFile('municipal/qc-mamh-elec2017.csv', {
    format: 'quebec-ministry-results',
    url: new URL('elec2017.csv', ministryFileOf(2017)).href,
    savedAt: GATHERED_AT,
  }),
  savedFile('municipal/derived/toronto-2023-byelection-unofficialresult.json', {
    format: 'toronto-results',
    url: RESULTS,
    savedAt: '2023-06-26T20:56:28-04:00',
  }),
  {
    files: [`municipal/derived/${TORONTO_MAYORS}`, 'municipal/derived/toronto-2026-councillors.csv'],
    run: (tracker, paths) =>
      table(TORONTO_MAYORS, TORONTO_LIST_URL, async (mayors) =>
        torontoTable(mayors, await readFile(paths[1] as string)),
      ).run(tracker, paths),
  },
  table('bc-2022-civicinfo-abbotsford.json', CIVICINFO_URL, civicInfoTable),
  table('ab-2017-candidates.csv', ALBERTA_URL, albertaTable),
];
