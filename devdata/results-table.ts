import type { Column } from '@election-tracker/server/sources/results-table/columns';

export type TableLine = Partial<Record<Column, string | number | undefined>>;

/** Writes figures that a third party converted as a `results-table`, so that they are shown as copied. */
export function writeResultsTable(lines: readonly TableLine[]): string {
  const columns = [...new Set(lines.flatMap(Object.keys))] as Column[];
  const cell = (value: string | number = ''): string => `"${String(value).replaceAll('"', '""')}"`;
  return [columns, ...lines.map((line) => columns.map((column) => line[column]))]
    .map((cells) => `${cells.map((value) => cell(value)).join()}\n`)
    .join('');
}
