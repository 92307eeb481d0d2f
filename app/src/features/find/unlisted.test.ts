import { PROVINCES } from '@election-tracker/core/model/basics';
import { expect, test } from 'vitest';
import { unlistedPlaces } from './unlisted';

test('names the places that have no riding of their own in the list', () => {
  const held = PROVINCES.filter((place) => place !== 'SK' && place !== 'NU');
  expect(unlistedPlaces(held.map((jurisdiction) => ({ jurisdiction })))).toEqual(['SK', 'NU']);
});

test('a federal riding does not stand for its province', () => {
  const federal = { jurisdiction: 'federal', province: 'SK' } as const;
  expect(unlistedPlaces([federal])).toEqual(PROVINCES);
});
