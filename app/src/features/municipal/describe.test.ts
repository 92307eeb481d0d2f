import { expect, test } from 'vitest';
import { timeOf } from './describe';

test('a vote whose source gives no time shows the day on which it was read', () => {
  const vote = { updatedAt: '2030-11-04T21:45:00-05:00', posts: [] };
  const times = [
    timeOf(vote, 'en'),
    timeOf({ ...vote, dated: false }, 'en'),
    timeOf({ ...vote, dated: false }, 'fr'),
  ];
  expect(times.map((time) => time.replaceAll('\u00a0', ' '))).toEqual([
    'As of Nov. 4, 2030 at 9:45 p.m.',
    'Read on Nov. 4, 2030',
    'Consulté le 4 nov. 2030',
  ]);
});
