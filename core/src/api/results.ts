import { Tallies } from '../count/tallies.ts';
import { Count } from '../model/basics.ts';
import { Contest, HistoryEntry } from '../model/contest.ts';
import { Election } from '../model/election.ts';
import { Party } from '../model/party.ts';
import { Riding } from '../model/riding.ts';
import { Source } from '../model/source.ts';
import { Status } from '../model/status.ts';
import { defineResource } from './document.ts';

export const statusResource = defineResource(
  'status',
  "Revisions, the next check and each source's health",
  Status,
);
export const electionsResource = defineResource(
  'elections',
  'Every federal, provincial and territorial vote, latest first',
  Election.array(),
);
export const contestsResource = defineResource(
  'contests?election={id}',
  "An election's contests, by riding code",
  Contest.array(),
);
export const talliesResource = defineResource(
  'tallies?election={id}',
  'The figures of an election that change during a count, in columns',
  Tallies,
);
export const contestResource = defineResource('contests/{id}', 'One contest', Contest);
export const historyResource = defineResource(
  'contests/{id}/history',
  "A contest's revisions with their receipts, oldest first",
  HistoryEntry.array(),
);
export const ridingsResource = defineResource('ridings', 'The ridings of every map', Riding.array());
export const partiesResource = defineResource('parties', 'The parties of every jurisdiction', Party.array());
export const sourcesResource = defineResource(
  'sources',
  'Who publishes the figures, with notices and coverage',
  Source.array(),
);
export const withdrawnResource = defineResource(
  'withdrawn',
  'The revisions that the operator has taken down',
  Count.array(),
);
