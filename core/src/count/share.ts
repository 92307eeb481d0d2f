/**
 * A share in tenths of a per cent, rounded half up in integers (`toFixed` gives 1.4 for 29 of 2,000).
 * Null when there is nothing to divide.
 */
export function shareTenths(votes: number | null, total: number): number | null {
  return votes === null || total === 0 ? null : Math.floor((votes * 2000 + total) / (total * 2));
}
