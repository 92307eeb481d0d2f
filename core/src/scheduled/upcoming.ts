import { compareText } from '../count/lead.ts';
import type { Jurisdiction } from '../model/basics.ts';
import type { NextGeneral, ScheduledVote } from '../model/scheduled.ts';

/** A vote with a voting day: one that was announced, or a general election whose day the law fixes. */
export interface DatedVote {
  readonly id: string;
  readonly jurisdiction: Jurisdiction;
  readonly kind: 'general' | 'by';
  readonly date: string;
  readonly authority: string;
  /** Undefined when the day comes from the law alone. */
  readonly announced: ScheduledVote | undefined;
}

const ofScheduled = (announced: ScheduledVote): DatedVote => {
  const { id, jurisdiction, kind, date, authority } = announced;
  return { id, jurisdiction, kind, date, authority, announced };
};

export const generalOn = ({ jurisdiction, authority }: NextGeneral, date: string): DatedVote => ({
  id: `${jurisdiction.toLowerCase()}-general-${date}`,
  jurisdiction,
  kind: 'general',
  date,
  authority,
  announced: undefined,
});

const byDate = (a: DatedVote, b: DatedVote): number => compareText(a.date, b.date) || compareText(a.id, b.id);

/** Earliest first. The day is judged again here, since a saved copy can be weeks old. A limit is never a voting day. */
export function upcomingVotes(
  scheduled: readonly ScheduledVote[],
  generals: readonly NextGeneral[],
  today: string,
): DatedVote[] {
  const byLaw = generals.flatMap((general) =>
    general.basis === 'law' && general.electionId === null && general.date
      ? generalOn(general, general.date)
      : [],
  );
  return [...scheduled.map(ofScheduled), ...byLaw].filter(({ date }) => date >= today).sort(byDate);
}

/** Past votes of which the server holds no figures, latest first. */
export function votesWithoutResult(
  scheduled: readonly ScheduledVote[],
  generals: readonly NextGeneral[],
  today: string,
): DatedVote[] {
  return [
    ...scheduled.filter(({ date }) => date < today).map(ofScheduled),
    ...generals.flatMap((general) => (general.lapsed ? generalOn(general, general.lapsed) : [])),
  ].sort((a, b) => byDate(b, a));
}
