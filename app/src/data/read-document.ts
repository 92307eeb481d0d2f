import { type Document, Envelope, type Resource } from '@election-tracker/core/api/document';
import { statusResource } from '@election-tracker/core/api/results';
import { type } from 'arktype';

export interface Readable<Data> {
  readonly document: Document<Data>;
  /** Records left out because this version of the app cannot read them. A total over the rest would be wrong. */
  readonly skipped: number;
}

/** Documents that are objects, with the one list in each whose records stand alone. */
const LOOSE_LISTS: Readonly<Record<string, string>> = { [statusResource.path]: 'sources' };

/** Drops whole records only. A record is never mended: a contest less one candidate would show wrong shares. */
function withoutOddRecords<Data>(
  resource: Resource<Data>,
  data: unknown,
): { data: unknown; skipped: number } {
  const key = LOOSE_LISTS[resource.path];
  const holder = data as Record<string, unknown> | null | undefined;
  const list = key === undefined ? data : holder?.[key];
  if (!Array.isArray(list)) return { data, skipped: 0 };
  const around = (records: unknown[]) => (key === undefined ? records : { ...holder, [key]: records });
  const good = list.filter((record) => resource.data.allows(around([record])));
  return { data: around(good), skipped: list.length - good.length };
}

const Body = Envelope.and(type({ data: 'unknown' }));

/** Checks an answer or a saved copy. Null when it is not this document. */
export function readDocument<Data>(resource: Resource<Data>, body: unknown): Readable<Data> | null {
  if (!Body.allows(body)) return null;
  if (resource.data.allows(body.data)) return { document: body as Document<Data>, skipped: 0 };
  const { data, skipped } = withoutOddRecords(resource, body.data);
  // With no record left it is another document, and an empty list would read as "there are none".
  if (!resource.data.allows(data) || (Array.isArray(data) && data.length === 0)) return null;
  return { document: { ...body, data: data as Data }, skipped };
}
