import type { Contest } from '@election-tracker/core/model/contest';
import { expect, test } from 'vitest';
import { readRecords } from '../../testing/harness.ts';
import { writeNewfoundland } from '../testing/json-writers.ts';
import { sampleOf } from '../testing/sample.ts';
import { dashboard } from './dashboard.ts';

const file = writeNewfoundland(sampleOf('NL', [[900, 300]]));
const read = (content: string): Promise<Contest[]> => readRecords(dashboard, content, undefined, 'nl2025');

test('is complete, and never validated, once the catalogue says that the count has ended', async () => {
  expect(await read(file)).toMatchObject([{ ridingCode: 'ferncombe', stage: 'complete', pollsTotal: null }]);
});

test('checks shares that are written as fractions too', async () => {
  const fractions = file.replace(':75}', ':0.75}');
  expect(await read(fractions.replace(':25}', ':0.25}'))).toHaveLength(1);
  await expect(read(fractions.replace(':25}', ':0.35}'))).rejects.toThrow('a row is lost');
});

test('refuses an answer from which the service held rows back', async () => {
  await expect(read(file.replace('{', '{"exceededTransferLimit":true,'))).rejects.toThrow('held back');
});
