import { NextGeneral, ScheduledVote } from '../model/scheduled.ts';
import { defineResource } from './document.ts';

export const scheduledVotesResource = defineResource(
  'scheduledVotes',
  'Announced federal, provincial and territorial votes, and recent ones with no result, earliest first',
  ScheduledVote.array(),
);
export const nextGeneralResource = defineResource(
  'nextGeneral',
  'The next general election of each of the 14 jurisdictions, earliest first',
  NextGeneral.array(),
);
