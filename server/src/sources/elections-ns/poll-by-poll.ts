import { validVotes } from '@election-tracker/core/count/lead';
import { MEGABYTE } from '../../ingest/format.ts';
import { tidy } from '../../input/cells.ts';
import { InputError } from '../../input/problem.ts';
import type { Sheet } from '../../input/workbook.ts';
import { checkTotal } from '../../results/file-checks.ts';
import type { ContestReading } from '../../results/reading.ts';
import { defineResultsFormat } from '../../results/results-format.ts';
import { ridingCodeOf } from '../provincial/names.ts';
import { readPollSheet } from '../provincial/poll-sheet.ts';
import { readSheets } from '../provincial/sheets.ts';

function readDistrict(sheet: Sheet): ContestReading {
  const { candidates, total, headerIndex, totalsLine } = readPollSheet(sheet, {
    columns: {
      electors: /^electors/,
      'total votes': /^total votes/,
      rejected: /^rejected/,
      declined: /^declined/,
    },
    between: ['total votes', 'rejected'],
    isPoll: () => true,
  });
  checkTotal(
    'the ballots',
    validVotes(candidates) + total('rejected') + total('declined'),
    total('total votes'),
    totalsLine,
  );
  // The title is "01 - Annapolis" on sheet ED01, with or without the spaces.
  const [title] = sheet.rows
    .slice(0, headerIndex)
    .flat()
    .flatMap((cell) => [/^(\d+) ?- ?(.+)$/.exec(tidy(cell))].filter((found) => found !== null));
  const [, number = '', nameEn = ''] = title ?? [];
  if (sheet.name.trim() !== `ED${number}`)
    throw new InputError(
      'badLayout',
      "no title above the header gives this sheet's district number and name",
    );
  return {
    ridingCode: ridingCodeOf('NS', number),
    nameEn,
    stage: 'validated',
    rejected: total('rejected'),
    electors: total('electors'),
    candidates,
  };
}

export const pollByPoll = defineResultsFormat({
  id: 'elections-ns-polls',
  summary: "Elections Nova Scotia's official poll-by-poll workbook, in its layout of 2024",
  jurisdiction: 'NS',
  maxBytes: 8 * MEGABYTE,
  parse: async (bytes) => [{ role: 'official', contests: await readSheets(bytes, readDistrict) }],
});
