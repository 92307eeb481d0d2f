import { expect, test } from 'vitest';
import { hemicycleOf } from './hemicycle.ts';

test.each([19, 124, 338, 343, 400])('draws exactly %i seats, none touching another', (count) => {
  const { seats, seatRadius } = hemicycleOf(count);
  const gaps = seats.flatMap((seat, at) =>
    seats.slice(at + 1).map(({ x, y }) => Math.hypot(x - seat.x, y - seat.y)),
  );
  expect(seats).toHaveLength(count);
  expect(gaps.reduce((least, gap) => Math.min(least, gap))).toBeGreaterThan(2 * seatRadius);
  expect([seats[0]?.x, Math.sign(seats.at(-1)?.x ?? 0)]).toEqual([-1, 1]);
});
