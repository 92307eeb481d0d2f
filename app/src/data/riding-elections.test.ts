import { expect, test } from 'vitest';
import { electionOf } from '../../testing/records';
import { featuredOf } from '../features/home/featured';
import { electionOfRiding, electionsOfMap } from './riding-elections';

const ELECTIONS = [
  electionOf('next', '2033-10-17', { status: 'scheduled', contestCount: 0 }),
  electionOf('by-listed', '2032-09-13', { ridingCodes: ['35003'], status: 'scheduled' }),
  electionOf('by-late', '2032-04-12', { ridingCodes: ['35002'] }),
  electionOf('general', '2030-10-21'),
  electionOf('by-early', '2029-05-07', { ridingCodes: ['35001'] }),
  electionOf('old-map', '2021-09-20', { mapId: 'ca-2013' }),
];
const shownFor = (ridingId: string, counting: string[] = []) =>
  electionOfRiding(ridingId, ELECTIONS, counting)?.id;

test('a riding shows its latest contest with figures', () => {
  expect(['35001', '35002', '35003'].map((code) => shownFor(`ca-2023-${code}`))).toEqual([
    'general',
    'by-late',
    'general',
  ]);
});

test('a riding shows the contest being counted, once it has one', () => {
  expect(shownFor('ca-2023-35003', ['by-listed'])).toBe('by-listed');
  expect(shownFor('ca-2023-35001', ['next'])).toBe('general');
});

test('a result never lands on the riding that has its number on another map', () => {
  expect(shownFor('ca-2013-35002')).toBe('old-map');
  expect(shownFor('ca-2023-35001', ['old-map'])).toBe('general');
  expect(shownFor('ca-2033-35001')).toBeUndefined();
});

test('a map needs its latest general election and the by-elections since, whatever is followed', () => {
  expect(electionsOfMap('ca-2023', ELECTIONS, []).map(({ id }) => id)).toEqual(['by-late', 'general']);
});

test('Home offers a count before its first figures, a vote while it is news, and otherwise the federal election', () => {
  const on = (day: string, counting: string[] = []) => {
    const { main, other } = featuredOf(ELECTIONS, counting, Date.parse(day));
    return [...main, other].map((election) => election?.id);
  };
  expect(on('2033-10-17', ['next'])).toEqual(['next', undefined]);
  expect(on('2032-04-20')).toEqual(['by-late', 'general']);
  expect(on('2032-07-01')).toEqual(['general', 'by-late']);
});
