import { expect, test } from 'vitest';
import { readQuery } from './query.ts';

test.each(['k1a0a6', 'K1A 0A6', ' k1a-0a6 ', 'K1A\u00a00A6', 'K1A–0A6', 'ｋ１ａ０ａ６', 'k 1 a 0 a 6'])(
  'reads %j as a postal code',
  (typed) => {
    expect(readQuery(typed)).toEqual({ kind: 'postalCode', code: 'K1A0A6' });
  },
);

test('reads three characters as an area', () => {
  expect(readQuery('k0a')).toEqual({ kind: 'postalCode', code: 'K0A' });
});

test.each(['K1A OA6', 'D1A 0A6', 'W1A 0A6', 'K1A 0A66', 'KOA 1K0', 'K1D'])(
  'calls %j malformed at once',
  (typed) => {
    expect(readQuery(typed)).toEqual({ kind: 'malformed', unfinished: false });
  },
);

test.each(['K1', 'K1A 0', 'K1A 0A', '90210'])('waits before calling %j malformed', (typed) => {
  expect(readQuery(typed)).toEqual({ kind: 'malformed', unfinished: true });
});

test.each(['45.4251,-75.6999', '45.4251, −75.6999', '(45.4251 -75.6999)'])('reads %j as a point', (typed) => {
  expect(readQuery(typed)).toEqual({ kind: 'point', spot: { lat: 45.4251, lon: -75.6999, metres: 0 } });
});

test.each([
  ['10 32', 'address'],
  ['12 Linden St', 'address'],
  ['95.1,-75.2', 'address'],
  ['Kootenay', 'words'],
  ['  ', 'empty'],
])('reads %j as %s', (typed, kind) => {
  expect(readQuery(typed).kind).toBe(kind);
});
