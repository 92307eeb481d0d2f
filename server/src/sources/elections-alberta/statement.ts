import { validVotes } from '@election-tracker/core/count/lead';
import { MEGABYTE, type ReadContext } from '../../ingest/format.ts';
import { InputError } from '../../input/problem.ts';
import type { Sheet } from '../../input/workbook.ts';
import { checkTotal } from '../../results/file-checks.ts';
import type { ContestReading } from '../../results/reading.ts';
import { defineResultsFormat } from '../../results/results-format.ts';
import { ridingCodeOf } from '../provincial/names.ts';
import { readPollSheet } from '../provincial/poll-sheet.ts';
import { readSheets } from '../provincial/sheets.ts';
import { divisionName } from './divisions.ts';

function readDivision(sheet: Sheet, context: ReadContext): ContestReading {
  if (!/^\d{1,3}$/.test(sheet.name))
    throw new InputError('badLayout', 'the name is not the number of a division');
  const { candidates, total, totalsLine } = readPollSheet(sheet, {
    columns: {
      type: /^type$/,
      'voting areas': /^voting areas assigned$/,
      'names on list': /^names on list$/,
      'valid ballots': /^valid ballots cast$/,
      'rejected ballots': /^rejected ballots cast$/,
    },
    between: ['voting areas', 'names on list'],
    isPoll: (cell) => cell('type') !== '',
  });
  checkTotal("the candidates' votes", validVotes(candidates), total('valid ballots'), totalsLine);
  const ridingCode = ridingCodeOf('AB', sheet.name);
  return {
    ridingCode,
    nameEn: divisionName(ridingCode, context),
    stage: 'validated',
    rejected: total('rejected ballots'),
    electors: total('names on list'),
    candidates,
  };
}

export const statementOfVote = defineResultsFormat({
  id: 'elections-alberta-statement',
  summary: "Elections Alberta's Statement of Vote, a workbook with a sheet for each division",
  jurisdiction: 'AB',
  maxBytes: 16 * MEGABYTE,
  parse: async (bytes, context) => [
    {
      role: 'official',
      kind: 'general',
      contests: await readSheets(bytes, (sheet) => readDivision(sheet, context)),
    },
  ],
});
