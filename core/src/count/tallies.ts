import { type } from 'arktype';
import { Count } from '../model/basics.ts';
import { type CandidateResult, type Contest, STAGES } from '../model/contest.ts';
import { offsetOf, withOffset } from '../time/instant.ts';
import { byName, ranked } from './lead.ts';
import { stageOrder } from './stage.ts';

const Column = Count.or('null').array();

/** Each column follows the order of the contests document that has the same `roster`. */
export const Tallies = type({
  latest: Count.describe('the latest updatedAt, in seconds since 1970'),
  age: Count.array().describe("the seconds from each contest's updatedAt to latest"),
  dated: type('(0 | 1)[]').describe('0 where that time is only the time of reading'),
  stage: Count.array().describe(`positions in: ${STAGES.join(', ')}`),
  pollsReported: Column,
  pollsTotal: Column,
  votes: Column.describe(
    "every contest's votes in turn, its candidates ordered by name, then partyId (by UTF-16 code unit), then incumbents last",
  ),
});
export type Tallies = typeof Tallies.infer;

const inRosterOrder = (candidates: readonly CandidateResult[]): CandidateResult[] =>
  [...candidates].sort((a, b) => byName(a, b) || Number(a.incumbent) - Number(b.incumbent));

const secondsOf = ({ updatedAt }: Contest): number => Math.floor(Date.parse(updatedAt) / 1000);

/** All that tallies do not carry. When it changes, a client needs the contests document again. */
export function rosterOf(contests: readonly Contest[]): unknown[] {
  return contests.map(({ stage, pollsReported, pollsTotal, updatedAt, dated, candidates, ...rest }) => [
    Object.values(rest),
    offsetOf(updatedAt),
    inRosterOrder(candidates).map(({ name, partyId, incumbent }) => [name, partyId, incumbent]),
  ]);
}

export function talliesOf(contests: readonly Contest[]): Tallies {
  const seconds = contests.map(secondsOf);
  const latest = Math.max(0, ...seconds);
  return {
    latest,
    age: seconds.map((second) => latest - second),
    dated: contests.map(({ dated }) => (dated ? 1 : 0)),
    stage: contests.map(({ stage }) => stageOrder(stage)),
    pollsReported: contests.map(({ pollsReported }) => pollsReported),
    pollsTotal: contests.map(({ pollsTotal }) => pollsTotal),
    votes: contests.flatMap(({ candidates }) => inRosterOrder(candidates).map(({ votes }) => votes)),
  };
}

/**
 * Brings contests up to date. One that did not change keeps its identity, so that its row is not drawn again.
 * Null when the tallies do not fit: the caller then fetches the contests.
 */
export function applyTallies(contests: readonly Contest[], tallies: Tallies): Contest[] | null {
  const columns = [tallies.age, tallies.dated, tallies.stage, tallies.pollsReported, tallies.pollsTotal];
  if (columns.some(({ length }) => length !== contests.length)) return null;
  const updated: Contest[] = [];
  let cursor = 0;
  for (const [index, contest] of contests.entries()) {
    const stage = STAGES[tallies.stage[index] ?? -1];
    if (stage === undefined) return null;
    const before = inRosterOrder(contest.candidates);
    const after = before.map((candidate) => {
      const votes = tallies.votes[cursor++] ?? null;
      return votes === candidate.votes ? candidate : { ...candidate, votes };
    });
    const pollsReported = tallies.pollsReported[index] ?? null;
    const pollsTotal = tallies.pollsTotal[index] ?? null;
    const seconds = tallies.latest - (tallies.age[index] ?? 0);
    const dated = tallies.dated[index] === 1;
    const same =
      dated === contest.dated &&
      stage === contest.stage &&
      pollsReported === contest.pollsReported &&
      pollsTotal === contest.pollsTotal &&
      seconds === secondsOf(contest) &&
      after.every((candidate, place) => candidate === before[place]);
    if (same) {
      updated.push(contest);
      continue;
    }
    const updatedAt = withOffset(seconds * 1000, offsetOf(contest.updatedAt));
    updated.push({
      ...contest,
      stage,
      pollsReported,
      pollsTotal,
      updatedAt,
      dated,
      candidates: ranked(after),
    });
  }
  return cursor === tallies.votes.length ? updated : null;
}
