import { transpositionsResource } from '@election-tracker/core/api/maps';
import { withSameGround } from '@election-tracker/core/comparison/transposition';
import type { FastifyInstance } from 'fastify';
import { serveResource } from '../api/resource-route.ts';
import { draft, type Publisher } from '../publish/publisher.ts';
import { contestsOf } from '../results/contests.ts';
import { CONTESTS } from '../results/records.ts';
import type { Tracker } from '../tracker.ts';
import { TRANSPOSITION, transpositionsTopic } from './transposition-format.ts';

export const publishTranspositions: Publisher = async ({ tracker: { catalogue }, change, touched }) => {
  const { mapId, electionId } = TRANSPOSITION;
  if (!touched(transpositionsTopic.name) && !touched(`${CONTESTS}${electionId}:`)) return [];
  const vote = catalogue.elections.find(({ id }) => id === electionId);
  const held = await change.get(transpositionsTopic, mapId);
  const contests = vote && held ? await contestsOf(change, vote) : [];
  // Against part of the old result, a riding that kept its ground would be called redrawn.
  if (!vote || !held || contests.length < vote.ridingCount) return [draft(transpositionsResource, [], [])];
  const transposition = { ...TRANSPOSITION, fromMapId: vote.mapId, ridings: withSameGround(held, contests) };
  return [draft(transpositionsResource, [transposition], [vote.authority])];
};

export const transpositionRoutes = (api: FastifyInstance, tracker: Tracker): void =>
  serveResource(api, tracker, transpositionsResource, 'live');
