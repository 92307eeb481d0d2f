import { ranked } from '@election-tracker/core/count/lead';
import type { Contest, HistoryEntry } from '@election-tracker/core/model/contest';

/** A history this short is shown whole. */
const SHORT = 6;

/** The last update of each stage, with every correction and withdrawal. */
export function milestones(history: readonly HistoryEntry[]): readonly HistoryEntry[] {
  if (history.length <= SHORT) return history;
  return history.filter(
    (entry, index) => entry.correction || entry.withdrawn || entry.stage !== history[index + 1]?.stage,
  );
}

const figuresOf = ({ stage, pollsReported, candidates }: Contest | HistoryEntry): string =>
  JSON.stringify([stage, pollsReported, ranked(candidates).map(({ votes }) => votes)]);

/** Whether the history ends on the figures that the contest now shows. */
export function reaches(history: readonly HistoryEntry[], contest: Contest): boolean {
  const last = history.at(-1);
  return last !== undefined && figuresOf(last) === figuresOf(contest);
}
