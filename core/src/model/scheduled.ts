import { type } from 'arktype';
import { Count, Day, HttpsUrl, Instant, Jurisdiction } from './basics.ts';

export const Nominee = type({ name: 'string', partyId: 'string' });
export type Nominee = typeof Nominee.infer;

export const ScheduledRiding = type({
  id: 'string',
  code: 'string',
  nameEn: type('string | null').describe('null until a file has named the riding'),
  nameFr: 'string | null',
  candidates: Nominee.array()
    .or('null')
    .describe('null when we hold no list; empty when the authority has confirmed nobody yet'),
  sourceUrl: HttpsUrl.or('null').describe('where the list of candidates is published'),
  entered: type('boolean').describe('true when the list was copied into a table'),
});
export type ScheduledRiding = typeof ScheduledRiding.infer;

export const ScheduledVote = type({
  id: type('string').describe('the id of its entry of /v1/elections'),
  jurisdiction: Jurisdiction,
  kind: "'general' | 'by'",
  date: Day,
  pollsCloseAt: Instant,
  state: type("'upcoming' | 'noResult'").describe(
    'upcoming until its voting day has ended everywhere in Canada; noResult for a recent vote of which we hold no figures',
  ),
  authority: type('string').describe('the id of an entry of /v1/sources'),
  sourceUrl: HttpsUrl,
  ridings: ScheduledRiding.array().describe('the ridings of a by-election; empty for a general election'),
  contestCount: Count.describe('how many contests /v1/contests holds for it'),
});
export type ScheduledVote = typeof ScheduledVote.infer;

export const NextGeneral = type({
  jurisdiction: Jurisdiction,
  date: Day.or('null').describe('null when the last election is too old for the next to be worked out'),
  basis: type("'law' | 'announced' | 'limit'").describe(
    'law: computed from a fixed-date rule; announced: another day was set; limit: an estimate of the latest day, good to the month',
  ),
  fixedDate: type('boolean').describe('whether its law fixes a voting day'),
  authority: type('string').describe('the id of an entry of /v1/sources'),
  electionId: type('string | null').describe('its entry of /v1/elections, once it has one'),
  lapsed: Day.or('null').describe(
    'a recent day that the law had fixed, and for which we know of no election',
  ),
  act: type('string').describe('the statute that sets the date or the limit, by its English title'),
});
export type NextGeneral = typeof NextGeneral.infer;
