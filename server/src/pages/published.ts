import {
  electionsResource,
  partiesResource,
  sourcesResource,
  statusResource,
} from '@election-tracker/core/api/results';
import type { Language } from '@election-tracker/core/model/basics';
import type { Subject } from '@election-tracker/core/share/report';
import { type Body, prepareBody } from '../publish/body.ts';
import { findContest } from '../results/routes.ts';
import type { Tracker } from '../tracker.ts';

export type ElectionSubject = Omit<Subject, 'contest'>;

export function findElectionSubject(
  { shelf, mode }: Tracker,
  id: string,
  language: Language,
): ElectionSubject | undefined {
  const election = shelf.document(electionsResource)?.data.find((one) => one.id === id);
  const source = shelf.document(sourcesResource)?.data.find((one) => one.id === election?.authority);
  const parties = shelf.document(partiesResource)?.data ?? [];
  return election && source && { election, source, parties, mode, language };
}

export function findSubject(tracker: Tracker, id: string, language: Language): Subject | undefined {
  const contest = findContest(tracker.shelf, id)?.data;
  const rest = contest && findElectionSubject(tracker, contest.electionId, language);
  return contest && rest && { ...rest, contest };
}

export const HTML_TYPE = 'text/html; charset=utf-8';

/** No `stale-while-revalidate`: a page has no script to ask again, so a reader would be left with the older copy. */
export const PAGE_CACHE = 'public, max-age=10, stale-if-error=86400';

/** A page made once for each publication. Status lists the revision of every document that pages read, so it changes with any of them. */
export function publishedPage(
  { shelf }: Tracker,
  key: string,
  render: () => string | Promise<string>,
): Promise<Body> {
  return shelf.derive(`page ${key} ${shelf.document(statusResource)?.revision}`, async () =>
    prepareBody(await render(), HTML_TYPE),
  );
}
