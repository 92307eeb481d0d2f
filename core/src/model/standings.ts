import { type } from 'arktype';
import { Count, HttpsUrl, Instant, Province } from './basics.ts';

const SeatsByProvince = type({ province: Province, seats: Count })
  .array()
  .describe('the provinces and territories with at least one such seat');

export const Standing = type({
  partyId: 'string',
  seats: Count,
  asOf: Instant,
  byProvince: SeatsByProvince,
});
export type Standing = typeof Standing.infer;

export const VacantSeat = type({
  ridingId: type('string | null').describe('null when no riding of /v1/ridings bears its name'),
  nameEn: 'string',
  nameFr: 'string',
  province: Province,
});
export type VacantSeat = typeof VacantSeat.infer;

export const Vacancies = type({
  count: Count,
  byProvince: SeatsByProvince,
  ridings: VacantSeat.array().or('null').describe('null unless the names agree with the counts'),
});
export type Vacancies = typeof Vacancies.infer;

/** The House's own count of its seats. It is never derived from election results. */
export const Standings = type({
  asOf: Instant.describe('when the House last gave these figures; its feed carries no date'),
  totalSeats: Count,
  parties: Standing.array().describe('most seats first, with independents last'),
  vacancies: Vacancies,
  sourceUrl: HttpsUrl,
});
export type Standings = typeof Standings.infer;
