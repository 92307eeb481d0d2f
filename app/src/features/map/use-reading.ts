import type { Summary } from '@election-tracker/core/count/summary';
import type { Contest } from '@election-tracker/core/model/contest';
import type { Election } from '@election-tracker/core/model/election';
import { useMemo, useState } from 'react';
import { useContests } from '../../data/hooks';
import type { Loadable } from '../../data/use-document';
import { useSummary } from '../results/use-summary';
import { type Comparing, useComparison } from './use-comparison';
import { type PartyLooks, usePartyLooks } from './use-party-looks';

/** One election and the reader's choices about it, which the map and its list share. */
export interface Reading extends PartyLooks {
  readonly election: Election;
  readonly contests: Loadable<Contest[]>;
  readonly summary: Summary | null | undefined;
  readonly comparing: Comparing;
  /** The parties whose chips are on. */
  readonly only: ReadonlySet<string>;
  toggleParty(partyId: string): void;
}

export function useReading(election: Election): Reading {
  const contests = useContests(election.id);
  const [chosen, setChosen] = useState<readonly string[]>([]);
  return {
    ...usePartyLooks(contests.data),
    election,
    contests,
    summary: useSummary(contests).data,
    comparing: useComparison(election, contests),
    only: useMemo(() => new Set(chosen), [chosen]),
    toggleParty: (id) =>
      setChosen((before) => (before.includes(id) ? before.filter((other) => other !== id) : [...before, id])),
  };
}
