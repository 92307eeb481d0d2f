import { requireElection } from '../catalogue/catalogue.ts';
import { type Format, MEGABYTE } from '../ingest/format.ts';
import { InputError, quote } from '../input/problem.ts';
import { ignoredNote, readTable } from '../input/table.ts';
import { asLink, asText } from '../input/table-cells.ts';
import { type ListReading, storeNominees } from './nominees.ts';

const COLUMNS = {
  election: { aka: ['election id'] },
  ridingCode: { aka: ['code de circonscription', 'code de la circonscription'] },
  ridingName: { aka: ['riding', 'circonscription'], optional: true },
  candidate: { aka: ['name', 'candidat', 'candidature', 'nom'], optional: true },
  party: { aka: ['parti'], optional: true },
  sourceUrl: { aka: ['source', 'source link', 'lien', 'lien source'] },
};

interface Parsed {
  readonly lists: (ListReading & { readonly electionId: string })[];
  readonly ignored: string[];
}

export const candidatesTable: Format<Parsed> = {
  id: 'candidates-table',
  summary: 'Our own CSV or XLSX of the candidates in a federal, provincial or territorial by-election',
  maxBytes: 2 * MEGABYTE,
  async parse(bytes) {
    const { rows, ignored } = await readTable(bytes, COLUMNS);
    if (rows.length === 0) throw new InputError('empty', 'the table has no rows');
    const entries = rows.map((row) => ({
      line: row.line,
      electionId: row.required('election', asText).toLowerCase(),
      ridingCode: row.required('ridingCode', asText),
      ridingName: row.optional('ridingName', asText),
      name: row.optional('candidate', asText),
      party: row.optional('party', asText) ?? '',
      sourceUrl: row.required('sourceUrl', asLink),
    }));
    const ridings = Map.groupBy(entries, ({ electionId, ridingCode }) => `${electionId} ${ridingCode}`);
    const lists = [...ridings.values()].map((group) => {
      const { electionId, ridingCode, sourceUrl, line } = group[0] as (typeof group)[number];
      const seen = new Set<string>();
      const candidates = group.flatMap(({ name, party, line: at }) => {
        if (name === undefined && party !== '') throw new InputError('blankCell', 'candidate is blank', at);
        if (name === undefined) return [];
        if (seen.has(`${name}\n${party}`))
          throw new InputError('repeatedRow', `${quote(name)} is listed twice in riding ${ridingCode}`, at);
        seen.add(`${name}\n${party}`);
        return [{ name, party }];
      });
      const ridingName = group.find((entry) => entry.ridingName)?.ridingName ?? null;
      return { electionId, ridingCode, ridingName, sourceUrl, candidates, entered: true, line };
    });
    return { lists, ignored };
  },
  records: ({ lists }) => lists.map(({ line, ...list }) => list),
  async store({ lists, ignored }, context) {
    for (const list of lists)
      await storeNominees(requireElection(context.catalogue, list.electionId), list, context);
    return { note: ignoredNote(ignored) };
  },
};
