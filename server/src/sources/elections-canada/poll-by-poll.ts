import { isUtf8 } from 'node:buffer';
import { MEGABYTE } from '../../ingest/format.ts';
import { parseCount } from '../../input/cells.ts';
import { type Row, readCsv } from '../../input/csv.ts';
import { InputError, quote } from '../../input/problem.ts';
import { decodeText } from '../../input/text.ts';
import type { ContestReading } from '../../results/reading.ts';
import { defineResultsFormat } from '../../results/results-format.ts';
import { personName, provinceOf, ridingName } from './riding.ts';

/** Older files say "Polling Station" where newer ones say "Polling Division". */
const COLUMNS = {
  riding: /^electoral district number/,
  nameEn: /^electoral district name english/,
  nameFr: /^electoral district name french/,
  poll: /^polling (?:station|division) number/,
  rejected: /^rejected ballots/,
  electors: /^electors for/,
  surname: /^candidates family name/,
  middle: /^candidates middle name/,
  given: /^candidates first name/,
  partyEn: /^political affiliation name english/,
  partyFr: /^political affiliation name french/,
  incumbent: /^incumbent indicator/,
  returned: /^elected candidate indicator/,
  votes: /^candidate (?:poll )?votes? count/,
};
type PollRow = Row<keyof typeof COLUMNS>;

/** Special ballots are listed last, so a file without them was cut off between two polls. */
const SPECIAL_BALLOTS = /^S\/R/i;

const candidateKey = (row: PollRow): string => [row.surname, row.middle, row.given, row.partyEn].join('\t');

function sumRiding(ridingCode: string, rows: PollRow[]): ContestReading {
  const first = rows[0] as PollRow;
  const byCandidate = Map.groupBy(rows, candidateKey);
  const polls = Map.groupBy(rows, ({ poll }) => poll);
  let [rejected, electors] = [0, 0];
  for (const [poll, pollRows] of polls) {
    const [row, names] = [pollRows.at(-1) as PollRow, new Set(pollRows.map(candidateKey)).size];
    if (names < pollRows.length)
      throw new InputError('repeatedRow', `a candidate is repeated at poll ${quote(poll)}`, row.line);
    if (names < byCandidate.size)
      throw new InputError(
        'rowLost',
        `poll ${quote(poll)} has ${names} of the ${byCandidate.size} candidates: a row is lost`,
        row.line,
      );
    // Both repeat on each candidate's row.
    rejected += parseCount(row.rejected, 'the count of rejected ballots', row.line);
    electors += parseCount(row.electors, 'the count of electors', row.line);
  }
  if (![...polls.keys()].some((poll) => SPECIAL_BALLOTS.test(poll))) {
    throw new InputError(
      'cutOff',
      `riding ${ridingCode} has no special ballots (S/R): the file is cut off`,
      rows.at(-1)?.line,
    );
  }
  // The file has no totals. Its mark is read only to see that the rows of the candidate with the most votes are there.
  const marked = [...byCandidate.values()].findIndex(([row]) => row?.returned.toUpperCase() === 'Y');
  const candidates = [...byCandidate.values()].map((own) => {
    const { given, middle, surname, partyEn, partyFr, incumbent } = own[0] as PollRow;
    const votes = own.reduce((sum, row) => sum + parseCount(row.votes, 'the count of votes', row.line), 0);
    return {
      name: personName(given, middle, surname),
      party: { key: partyEn, nameEn: partyEn, nameFr: partyFr },
      incumbent: incumbent.toUpperCase() === 'Y',
      votes,
    };
  });
  if (candidates[marked]?.votes !== Math.max(...candidates.map(({ votes }) => votes))) {
    throw new InputError(
      'rowLost',
      `the most votes in riding ${ridingCode} are not those of the candidate that the file marks: rows are lost`,
      first.line,
    );
  }
  return {
    ridingCode,
    nameEn: ridingName(first.nameEn),
    nameFr: ridingName(first.nameFr),
    province: provinceOf(ridingCode, first.line),
    stage: 'validated',
    rejected,
    electors,
    candidates,
    line: first.line,
  };
}

export const pollByPoll = defineResultsFormat({
  id: 'elections-canada-poll-by-poll',
  summary: "Elections Canada's poll-by-poll results of one riding: the lasting record of a by-election",
  jurisdiction: 'federal',
  maxBytes: 32 * MEGABYTE,
  parse(bytes) {
    // The authority has published this file in both encodings.
    const text = decodeText(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
    const rows = readCsv(text, COLUMNS);
    // Votes are the last column, so a cut inside them would leave a smaller number.
    if (!/[\r\n]$/.test(text))
      throw new InputError(
        'cutOff',
        'the last row has no line end: the file may be cut off inside its votes',
        rows.at(-1)?.line,
      );
    return [
      {
        role: 'official',
        partial: true,
        contests: [...Map.groupBy(rows, ({ riding }) => riding)].map(([code, own]) => sumRiding(code, own)),
      },
    ];
  },
});
