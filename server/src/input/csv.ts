import { fold } from '@election-tracker/core/text/fold';
import { CsvError, type Info, type Options, parse } from 'csv-parse/sync';
import { InputError } from './problem.ts';
import { refuseWebPage } from './text.ts';

export type Row<Column extends string> = Record<Column, string> & { readonly line: number };

/**
 * An authority's comma-separated file, read by header so that a moved column is never misread.
 * Each pattern is tried on the folded headers (`fold`). Cells are trimmed and empty rows skipped.
 */
export function readCsv<Column extends string>(text: string, columns: Record<Column, RegExp>): Row<Column>[] {
  refuseWebPage(text);
  const [header, ...rows] = splitRows(text);
  const names = header?.record.map(fold) ?? [];
  const positions = Object.entries<RegExp>(columns).map(([column, pattern]): [string, number] => {
    const position = names.findIndex((name) => pattern.test(name));
    if (position < 0)
      throw new InputError('missingColumn', `the header has no column for ${column}`, header?.info.lines);
    return [column, position];
  });
  return rows.map(({ record, info }) => {
    if (record.length !== names.length) {
      throw new InputError(
        'badRow',
        `the row has ${record.length} cells and the header ${names.length}: is the file cut off?`,
        info.lines,
      );
    }
    const row: Record<string, string | number> = { line: info.lines };
    for (const [column, position] of positions) row[column] = record[position]?.trim() ?? '';
    return row as Row<Column>;
  });
}

export function splitRows(text: string, dialect: Options = {}): { record: string[]; info: Info }[] {
  try {
    const options = {
      info: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      skip_records_with_empty_values: true,
      ...dialect,
    };
    return parse(text, options) as unknown as { record: string[]; info: Info }[];
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new InputError(
      'badCsv',
      `the file is not well-formed CSV (${error.code})`,
      Number(error.lines) || undefined,
    );
  }
}
