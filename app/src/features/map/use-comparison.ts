import { transpositionsResource } from '@election-tracker/core/api/maps';
import {
  type Baseline,
  baselinesOf,
  type Comparison,
  compare,
} from '@election-tracker/core/comparison/compare';
import { hasParties } from '@election-tracker/core/map/looks';
import type { Contest } from '@election-tracker/core/model/contest';
import type { Election } from '@election-tracker/core/model/election';
import { useMemo, useState } from 'react';
import { useContests, useElections, useParties, usePartyOf } from '../../data/hooks';
import { type Loadable, useDocument } from '../../data/use-document';

export interface Comparing
  extends Pick<Loadable<ReadonlyMap<string, Comparison>>, 'data' | 'state' | 'retry'> {
  readonly baselines: readonly Baseline[];
  /** Undefined while the comparison is off. */
  readonly baseline: Baseline | undefined;
  choose(baselineId: string | undefined): void;
}

/** There is no data until every document is whole: with one missing, a riding would be called not comparable. */
export function useComparison(election: Election, contests: Loadable<Contest[]>): Comparing {
  const [baselineId, choose] = useState<string>();
  const elections = useElections().data;
  const transpositions = useDocument(transpositionsResource);
  const parties = useParties();
  const partyOf = usePartyOf();
  const baselines = useMemo(
    () =>
      hasParties(election.jurisdiction)
        ? baselinesOf(election, elections ?? [], transpositions.data ?? [])
        : [],
    [election, elections, transpositions.data],
  );
  const baseline = baselines.find(({ id }) => id === baselineId);
  const before = useContests(baseline?.election.id);

  const needed = [
    contests,
    before,
    parties,
    ...(baseline?.election.mapId === election.mapId ? [] : [transpositions]),
  ];
  const state =
    needed.find((document) => document.state !== 'ready')?.state ??
    (needed.some(({ skipped }) => skipped > 0) ? 'unreadable' : 'ready');
  const data = useMemo(
    () =>
      baseline && state === 'ready'
        ? compare(election, contests.data ?? [], baseline, before.data ?? [], (id) => partyOf(id).independent)
        : undefined,
    [election, contests.data, baseline, before.data, partyOf, state],
  );
  return { baselines, baseline, choose, data, state, retry: contests.retry };
}
