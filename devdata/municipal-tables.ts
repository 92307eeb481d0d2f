import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';

// Turns third parties' copies of municipal and candidate lists into our own tables.

type Cells = Record<string, string>;

const rowsOf = (bytes: Buffer): Cells[] => parse(bytes, { bom: true, columns: true });
const tableOf = (rows: readonly object[]): string => stringify([...rows], { header: true });
const nameOf = (given: string | undefined, surname: string | undefined): string =>
  `${given ?? ''} ${surname}`;

export const ALBERTA_URL = 'https://www.alberta.ca/municipal-election-results';

/** The workbook says nothing of seats, ends in two footer rows, and marks an acclamation in a column of its own. */
export const albertaTable = (bytes: Buffer): string =>
  tableOf(
    rowsOf(bytes)
      .filter((row) => row.Municipality !== '')
      .map((row) => ({
        province: 'AB',
        municipality: row.Municipality,
        voteDay: '2017-10-16',
        office: row.Position,
        ward: row.Ward,
        candidate: nameOf(row['First Name'], row['Last Name']),
        status: row.Acclaimed === 'Y' ? 'acclaimed' : '',
        incumbent: row.Incumbent,
        votes: row.Votes,
        sourceUrl: ALBERTA_URL,
      })),
  );

export const CIVICINFO_URL = 'https://localelections.ca/';

interface CivicInfoPlace {
  readonly name: string;
  readonly councillors_to_elect: string;
  readonly candidates: readonly (Cells & {
    electoral_organization?: { electoral_organization_name?: string };
  })[];
}

export const civicInfoTable = (bytes: Buffer): string =>
  tableOf(
    (JSON.parse(bytes.toString()) as CivicInfoPlace[]).flatMap((place) =>
      place.candidates.map((one) => ({
        province: 'BC',
        municipality: place.name,
        voteDay: '2022-10-15',
        office: one.running_for === 'MAYOR' ? 'Mayor' : 'Councillor',
        seats: one.running_for === 'MAYOR' ? 1 : place.councillors_to_elect,
        candidate: nameOf(one.candidate_first_name, one.candidate_last_name),
        party: one.electoral_organization?.electoral_organization_name ?? '',
        status: one.acclamation === 'YES' ? 'acclaimed' : '',
        incumbent: { Incumbent: 'yes', None: 'no' }[one.previous_experience ?? ''] ?? '',
        votes: one.votes_for,
        sourceUrl: CIVICINFO_URL,
      })),
    ),
  );

export const TORONTO_LIST_URL = 'https://www.toronto.ca/city-government/elections/candidate-list/';

export function torontoTable(mayors: Buffer, councillors: Buffer): string {
  const row = (
    office: string,
    ward: string | undefined,
    candidate: string,
    status: string | undefined,
  ): object => ({
    province: 'ON',
    municipality: 'Toronto',
    voteDay: '2026-10-26',
    office,
    ward,
    seats: 1,
    candidate,
    status,
    sourceUrl: TORONTO_LIST_URL,
  });
  const { candidates }: { candidates: Cells[] } = JSON.parse(mayors.toString());
  return tableOf([
    ...candidates.map((one) => row('Mayor', '', nameOf(one.firstName, one.lastName), one.status)),
    ...rowsOf(councillors).map((one) =>
      row('Councillor', one.ward, nameOf(one.first_name, one.last_name), one.status),
    ),
  ]);
}

export const FEDERAL_INDEX_URL = 'https://www.elections.ca/content.aspx?section=ele&document=index&lang=e';

export const federalCandidatesTable = (bytes: Buffer, election: string): string =>
  tableOf(
    rowsOf(bytes).map(({ riding, ridingName, candidate, party }) => ({
      election,
      ridingCode: riding,
      ridingName,
      candidate,
      party,
      sourceUrl: FEDERAL_INDEX_URL,
    })),
  );
