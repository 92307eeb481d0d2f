import type { MunicipalVote } from '@election-tracker/core/model/municipal';
import { searchKeysOf } from '@election-tracker/core/municipal/search';
import { useEffect } from 'react';

const VOTES_PER_TURN = 40;

/** Readies the search between frames, so that the first letter typed does not pay for it. */
export function useSearchKeys(votes: readonly MunicipalVote[] | undefined): void {
  useEffect(() => {
    if (votes === undefined) return;
    const turn = (from: number): void => {
      for (const vote of votes.slice(from, from + VOTES_PER_TURN)) searchKeysOf(vote);
      if (from + VOTES_PER_TURN < votes.length) timer = setTimeout(turn, 0, from + VOTES_PER_TURN);
    };
    let timer = setTimeout(turn, 0, 0);
    return () => clearTimeout(timer);
  }, [votes]);
}
