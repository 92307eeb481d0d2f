import type { Language } from '../model/basics.ts';
import type { Stage } from '../model/contest.ts';
import { daysBetween, openDay } from '../time/day.ts';
import { countText } from './count.ts';

/** By then, validation and any recount are long over, whatever the stage of the figures that we hold. */
const FINAL_AFTER_DAYS = 120;

/** Explains a stage. It says what comes next only while something still can. */
export function stageMeaning(stage: Stage, voteDay: string, nowMs: number, language: Language): string {
  const words = countText[language];
  if (stage === 'recounted' || daysBetween(voteDay, openDay(nowMs)) <= FINAL_AFTER_DAYS)
    return words.stageMeaning[stage];
  return words.pastMeaning[stage === 'counting' || stage === 'complete' ? 'unofficial' : stage];
}
