import type { Contest } from '@election-tracker/core/model/contest';
import { expect, test } from 'vitest';
import { readRecords } from '../../testing/harness.ts';
import { writeNewBrunswick } from '../testing/json-writers.ts';
import { sampleOf, VOTES } from '../testing/sample.ts';
import { areaResults } from './area-results.ts';

const sample = sampleOf('NB', VOTES);
const read = (content: string): Promise<Contest[]> => readRecords(areaResults, content);

test("takes a district's number and both its names from the contest, not from the area's key", async () => {
  const [contest] = await read(
    writeNewBrunswick(sample).replace('01 Ferncombe', '32 Ferncombe West / Ferncombe-Ouest'),
  ).then((all) => all.slice(-1));
  expect(contest).toMatchObject({
    ridingCode: '32',
    nameEn: 'Ferncombe West',
    nameFr: 'Ferncombe-Ouest',
    updatedAt: '2026-11-17T02:30:00-04:00',
  });
});

test('is still counting while a tabulator is out, though every poll is in', async () => {
  expect((await read(writeNewBrunswick(sample, 29)))[0]).toMatchObject({
    stage: 'counting',
    pollsReported: 16,
    pollsTotal: 16,
  });
});

test('shows an acclamation with no votes', async () => {
  const file = writeNewBrunswick(sampleOf('NB', [[0]])).replace('"isAcclaimed":false', '"isAcclaimed":true');
  expect(await read(file)).toMatchObject([{ outcome: { kind: 'acclaimed' }, candidates: [{ votes: null }] }]);
});

test('refuses the municipal file, which has the same name and layout', async () => {
  await expect(read(writeNewBrunswick(sample).replace('MLA / Député, 01', 'Mayor / Maire,'))).rejects.toThrow(
    'not the contest of a provincial district',
  );
});
