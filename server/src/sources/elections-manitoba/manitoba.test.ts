import type { Contest } from '@election-tracker/core/model/contest';
import { expect, test } from 'vitest';
import { readRecords } from '../../testing/harness.ts';
import { workbookOf } from '../../testing/workbook.ts';
import { sampleOf } from '../testing/sample.ts';
import { manitobaSheets } from '../testing/workbook-writers.ts';
import { summaryOfVotes } from './summary.ts';

const rows = manitobaSheets(sampleOf('MB', [[900, 300]])).Summary ?? [];
const read = async (Summary: typeof rows): Promise<Contest[]> =>
  readRecords(summaryOfVotes, await workbookOf({ Summary }));

test("knows a division by name, and counts neither declined ballots nor the province's total as votes", async () => {
  expect(await read([...rows, ['Total', null, null, 1209, null, 1209, 400_000]])).toMatchObject([
    {
      ridingCode: 'ferncombe',
      nameFr: 'Ferncombe-Est',
      rejected: 7,
      electors: 400_000,
      candidates: [{ votes: 900 }, { votes: 300 }],
    },
  ]);
});

test('refuses a division with no row of ballots cast', async () => {
  await expect(read(rows.slice(0, -1))).rejects.toThrow('has no row of ballots cast');
});
