import type { Contest } from '@election-tracker/core/model/contest';
import { expect, test } from 'vitest';
import { readRecords } from '../../testing/harness.ts';
import { sampleOf } from '../testing/sample.ts';
import { writeSaskatchewan } from '../testing/text-writers.ts';
import { pollByPoll } from './poll-by-poll.ts';

const file = writeSaskatchewan(sampleOf('SK', [[2978]]));
const read = (content: string | Uint8Array): Promise<Contest[]> => readRecords(pollByPoll, content);

test('reads Windows-1252 and UTF-8 alike, with a name in either order, and no electors', async () => {
  const expected = [
    { rejected: 7, electors: null, candidates: [{ name: 'Zoé Aldérault', partyId: 'sk-ndp', votes: 2978 }] },
  ];
  expect(await read(Buffer.from(file.slice(1), 'latin1'))).toMatchObject(expected);
  expect(await read(file.replaceAll('"Aldérault, Zoé"', 'Zoé Aldérault'))).toMatchObject(expected);
});

test.each([
  ['GRN Candidate', 'GRN Name', 'votes for "GRN", and no column for its candidate'],
  ['Poll 2', 'Total', 'a total, not a poll'],
  ['Aldérault, Zoé', 'Wexendal, Orin', 'do not belong to one named candidate'],
])('refuses a file where %s has become %s', async (from, to, cause) => {
  await expect(read(file.replace(from, to))).rejects.toThrow(cause);
});
