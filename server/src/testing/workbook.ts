import writeXlsxFile from 'write-excel-file/node';

export type Cells = readonly (readonly (string | number | Date | null)[])[];

/** An XLSX file with the given sheets, by name. */
export function workbookOf(sheets: Readonly<Record<string, Cells>>): Promise<Buffer> {
  return writeXlsxFile(
    Object.entries(sheets).map(([sheet, rows]) => ({
      sheet,
      data: rows.map((row) => [...row]),
      dateFormat: 'yyyy-mm-dd hh:mm',
    })),
  ).toBuffer();
}
