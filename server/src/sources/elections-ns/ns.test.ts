import { expect, test } from 'vitest';
import { readRecords } from '../../testing/harness.ts';
import { type Cells, workbookOf } from '../../testing/workbook.ts';
import { sampleOf } from '../testing/sample.ts';
import { novaScotiaSheets } from '../testing/workbook-writers.ts';
import { pollByPoll } from './poll-by-poll.ts';

const rows = novaScotiaSheets(sampleOf('NS', [[900, 300]])).ED01 ?? [];
const read = async (sheets: Record<string, Cells>): Promise<unknown> =>
  readRecords(pollByPoll, await workbookOf(sheets));

test('refuses a workbook that names no parties, as that of 2021', async () => {
  const unlabelled = rows.map((row) =>
    row.map((cell) => (typeof cell === 'string' ? cell.replace(/\n.*/, '') : cell)),
  );
  await expect(read({ ED01: unlabelled })).rejects.toThrow('does not name a candidate and a party');
});

test("refuses a sheet whose title is another district's", async () => {
  await expect(read({ ED02: rows })).rejects.toThrow('in sheet "ED02", no title');
});
