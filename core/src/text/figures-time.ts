import { isOpen } from '../count/stage.ts';
import type { Language } from '../model/basics.ts';
import type { Contest, Stage } from '../model/contest.ts';
import { countText } from './count.ts';
import { formatDay } from './dates.ts';

export interface Timed extends Pick<Contest, 'updatedAt' | 'dated'> {
  readonly stage?: Stage | undefined;
}

/** How one surface writes a time. */
export interface TimeStyle {
  readonly asOf: (moment: string) => string;
  /** It must include the day when the figures are not dated. */
  readonly moment: (instant: string, language: Language) => string;
  readonly short?: boolean;
}

/** A time that the source never gave is named as that of our reading, and its hour matters only during a count. */
export function figuresTime(
  { updatedAt, dated, stage }: Timed,
  language: Language,
  { asOf, moment, short = false }: TimeStyle,
): string {
  if (dated) return asOf(moment(updatedAt, language));
  return countText[language].readOn(
    stage && isOpen(stage) ? moment(updatedAt, language) : formatDay(updatedAt, language, { short }),
  );
}

/** The time of an election's totals: that of its latest contest. Its count is open while any of theirs is. */
export function latestTime(contests: readonly Timed[]): Timed | undefined {
  let latest: Timed | undefined;
  for (const contest of contests) {
    if (!latest || Date.parse(contest.updatedAt) > Date.parse(latest.updatedAt)) latest = contest;
  }
  const open = contests.find(({ stage }) => stage && isOpen(stage));
  return latest && { updatedAt: latest.updatedAt, dated: latest.dated, stage: (open ?? latest).stage };
}
