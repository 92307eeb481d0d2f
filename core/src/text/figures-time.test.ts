import { expect, test } from 'vitest';
import { subjectOf } from '../../testing/subject.ts';
import { glanceOf } from '../alerts/glance.ts';
import type { Contest } from '../model/contest.ts';
import { citationOf } from '../share/quote.ts';
import { reportOf } from '../share/report.ts';
import { latestTime } from './figures-time.ts';

const plain = (text: string): string => text.replaceAll('\u00a0', ' ');
const READ: Partial<Contest> = { dated: false, stage: 'validated', updatedAt: '2028-01-06T00:00:00-05:00' };

test.each([
  ['en', 'Read on January 6, 2028', 'Read on Jan. 6, 2028'],
  ['fr', 'Consulté le 6 janvier 2028', 'Consulté le 6 janv. 2028'],
] as const)('a finished count with no stamp gives only the day of reading (%s)', (language, long, short) => {
  const subject = subjectOf([2, 1], READ, { language });
  expect(plain(reportOf(subject).asOf)).toBe(long);
  expect(plain(citationOf(subject, 'https://tracker.invalid'))).toContain(`. ${long}. `);
  expect(plain(glanceOf(subject, [], language, 2).asOf)).toBe(short);
});

test.each([
  ['en', 'Read on October 18, 2027 at 9:05 p.m. (UTC−2:30)'],
  ['fr', 'Consulté le 18 octobre 2027 à 21 h 05 (UTC−2:30)'],
] as const)('an open count with no stamp gives the hour of reading too (%s)', (language, words) => {
  expect(plain(reportOf(subjectOf([2, 1], { dated: false }, { language })).asOf)).toBe(words);
});

test('totals take the time of their latest contest, and are open while any count is', () => {
  const stamped = { updatedAt: '2027-10-18T22:00:00-02:30', dated: true, stage: 'counting' } as const;
  const read = { updatedAt: '2027-10-18T21:00:00-04:00', dated: false, stage: 'complete' } as const;
  expect(latestTime([stamped, read])).toEqual({ ...read, stage: 'counting' });
  expect(latestTime([])).toBeUndefined();
});
