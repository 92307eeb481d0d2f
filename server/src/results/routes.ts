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
  withdrawnResource,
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

function contestBody({ shelf }: Tracker, id: string): Promise<Body> | undefined {
  const found = findContest(shelf, id);
  return found && shelf.derive(`contest ${id} ${found.revision}`, () => prepareBody(JSON.stringify(found)));
}

/** A history is the one answer that is read from the database. Without that, it is not available, and the rest stays up. */
async function historyBody({ shelf, store, log }: Tracker, id: string): Promise<Body | undefined> {
  const found = findContest(shelf, id);
  if (found === undefined) return undefined;
  const revision = Math.max(found.revision, shelf.document(withdrawnResource)?.revision ?? 0);
  try {
    return await shelf.derive(`history ${id} ${revision}`, async () =>
      prepareBody(
        JSON.stringify({
          ...found,
          revision,
          data: await historyOf(store.db, found.data.electionId, found.data.ridingCode),
        }),
      ),
    );
  } catch (error) {
    if (!shelf.degraded) log.error({ err: error }, 'a history could not be read');
    return undefined;
  }
}

export function resultsRoutes(api: FastifyInstance, tracker: Tracker): void {
  serveResource(api, tracker, statusResource, 'live');
  serveResource(api, tracker, electionsResource, 'live');
  serveResource(api, tracker, contestsResource, 'live');
  serveResource(api, tracker, talliesResource, 'live');
  serveResource(api, tracker, contestResource, 'live', (id) => contestBody(tracker, id));
  serveResource(api, tracker, historyResource, 'live', (id) => historyBody(tracker, id));
  // A party that first appears on the night must not wait five minutes for its name.
  serveResource(api, tracker, partiesResource, 'live');
  serveResource(api, tracker, ridingsResource, 'slow');
  serveResource(api, tracker, sourcesResource, 'slow');
}
