import { compareText } from '../count/lead.ts';
import type { Poll } from '../model/poll.ts';
import { fold } from '../text/fold.ts';

/** By pollster, then latest first. With no release day, a poll stands at its last day of fieldwork. */
export const byPollsterThenRelease = (a: Poll, b: Poll): number =>
  compareText(fold(a.pollster), fold(b.pollster)) ||
  compareText(b.releasedAt ?? b.fieldEnd, a.releasedAt ?? a.fieldEnd) ||
  compareText(b.fieldEnd, a.fieldEnd) ||
  compareText(a.id, b.id);
