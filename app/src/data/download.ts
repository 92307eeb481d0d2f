import { contestsResource, talliesResource } from '@election-tracker/core/api/results';
import { applyTallies } from '@election-tracker/core/count/tallies';
import type { Contest } from '@election-tracker/core/model/contest';
import { type Address, addressOf, clockOffsetOf, type Held, sameStore } from './held';
import { readDocument } from './read-document';
import type { Answer } from './request';

export type Get = (path: string) => Promise<Answer>;

/** `missing`: the server has no such document. `unreadable`: it answered with something else. */
export type Problem = 'unreachable' | 'missing' | 'unreadable';

export class DownloadError extends Error {
  readonly problem: Problem;

  constructor(problem: Problem, path: string) {
    super(`${path} is ${problem}`);
    this.problem = problem;
  }
}

export async function download<Data>(get: Get, { resource, path }: Address<Data>): Promise<Held<Data>> {
  const answer = await get(path);
  if (!answer.ok) throw new DownloadError(answer.status === 404 ? 'missing' : 'unreachable', path);
  // A 200 that is not JSON comes from something in between, such as a Wi-Fi sign-in page.
  if (answer.body === undefined) throw new DownloadError('unreachable', path);
  const read = readDocument(resource, answer.body);
  if (!read) throw new DownloadError('unreadable', path);
  const fetchedAt = Date.now();
  return { ...read, fetchedAt, clockOffsetMs: clockOffsetOf(answer.headers, fetchedAt) };
}

/** Contests brought up to date by the small tallies document; null when only the whole one will do. */
async function byTallies(
  get: Get,
  electionId: string,
  held: Held<Contest[]>,
): Promise<Held<Contest[]> | null> {
  const { roster } = held.document;
  if (roster === undefined || held.skipped > 0) return null;
  const tallies = await download(get, addressOf(talliesResource, electionId)).catch(
    (error: DownloadError) => {
      if (error.problem === 'unreachable') throw error;
      return null;
    },
  );
  if (tallies?.document.roster !== roster || !sameStore(tallies.document, held.document)) return null;
  const data = applyTallies(held.document.data, tallies.document.data);
  return data && { ...tallies, document: { ...tallies.document, data } };
}

/** The server's present version of a document, by the cheapest route. */
export async function downloadUpdate<Data>(
  get: Get,
  address: Address<Data>,
  held: Held<Data> | undefined,
): Promise<Held<Data>> {
  const patched =
    held && address.resource.path === contestsResource.path
      ? await byTallies(get, address.id, held as Held<Contest[]>)
      : null;
  return (patched as Held<Data> | null) ?? download(get, address);
}
