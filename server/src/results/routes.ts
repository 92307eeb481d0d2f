import type { Document } from '@election-tracker/core/api/document';
import {
  contestResource,
  contestsResource,
  electionsResource,
  historyResource,
  partiesResource,
  ridingsResource,
  sourcesResource,
  statusResource,
  talliesResource,
} from '@election-tracker/core/api/results';
import type { Contest } from '@election-tracker/core/model/contest';
import { splitId } from '@election-tracker/core/model/riding';
import type { FastifyInstance } from 'fastify';
import { serveResource } from '../api/resource-route.ts';
import { type Body, prepareBody } from '../publish/body.ts';
import type { Shelf } from '../publish/shelf.ts';
import type { Tracker } from '../tracker.ts';
import { historyOf } from './history.ts';

/** One published contest, in the envelope of its election's document. */
export function findContest(shelf: Shelf, id: string): Document<Contest> | undefined {
  const election = shelf.document(contestsResource, splitId(id).parentId);
  const data = election?.data.find((contest) => contest.id === id);
  if (election === undefined || data === undefined) return undefined;
  const { roster, ...envelope } = election;
  return { ...envelope, data };
}

export function resultsRoutes(api: FastifyInstance, tracker: Tracker): void {
  const { shelf, store } = tracker;
  const ofContest =
    (name: string, dataOf: (contest: Contest) => unknown) =>
    (id: string): Promise<Body> | undefined => {
      const found = findContest(shelf, id);
      return (
        found &&
        shelf.derive(`${name} ${id} ${found.revision}`, async () =>
          prepareBody(JSON.stringify({ ...found, data: await dataOf(found.data) })),
        )
      );
    };
  serveResource(api, tracker, statusResource, 'live');
  serveResource(api, tracker, electionsResource, 'live');
  serveResource(api, tracker, contestsResource, 'live');
  serveResource(api, tracker, talliesResource, 'live');
  serveResource(
    api,
    tracker,
    contestResource,
    'live',
    ofContest('contest', (contest) => contest),
  );
  serveResource(
    api,
    tracker,
    historyResource,
    'live',
    ofContest('history', ({ electionId, ridingCode }) => historyOf(store.db, electionId, ridingCode)),
  );
  // A party that first appears on the night must not wait five minutes for its name.
  serveResource(api, tracker, partiesResource, 'live');
  serveResource(api, tracker, ridingsResource, 'slow');
  serveResource(api, tracker, sourcesResource, 'slow');
}
