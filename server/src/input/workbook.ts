import { strFromU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { InputError } from './problem.ts';

export interface Sheet {
  readonly name: string;
  /** Row 1 comes first, even when it is empty. A date is written in ISO 8601, with no zone. */
  readonly rows: readonly (readonly string[])[];
}

const MAX_UNPACKED_MEGABYTES = 64;
/** The reader fills the whole rectangle up to the farthest cell, however few cells are written. */
const MAX_CELLS = 20_000_000;
const MAX_ROWS = 1_048_576;
const CELL_ADDRESS = /<(?:\w+:)?(?:row|c)\s(?:[^<>]*?\s)?r\s*=\s*["']([A-Z]*)([^"'<>]*)/g;

export const isZip = (bytes: Uint8Array): boolean =>
  bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 3 && bytes[3] === 4;

/** Every sheet of an XLSX file, as text. A formula gives the value that was saved with it. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(Buffer.from(repack(bytes)));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(textOf)) }));
  } catch (error) {
    if (error instanceof InputError) throw error;
    throw new InputError(
      'badWorkbook',
      `the file is not a whole XLSX workbook (${(error as Error).message})`,
    );
  }
}

/** No part unpacks past its declared size here, so a zip that lies about its sizes never reaches the reader. */
function repack(bytes: Uint8Array): Uint8Array {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.(?:xml|rels)$/.test(name)) return false;
      unpacked += Math.max(size, originalSize);
      if (unpacked <= MAX_UNPACKED_MEGABYTES * 2 ** 20) return true;
      throw new InputError('tooLarge', `the workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB`);
    },
  });
  if (Object.values(parts).reduce((cells, part) => cells + extentOf(strFromU8(part)), 0) > MAX_CELLS)
    throw new InputError('tooLarge', `the workbook's sheets span more than ${MAX_CELLS} cells`);
  return zipSync(parts, { level: 0 });
}

function extentOf(xml: string): number {
  let [rows, columns] = [0, 1];
  for (const [, letters = '', digits = ''] of xml.matchAll(CELL_ADDRESS)) {
    if (!/^\d+$/.test(digits) || Number(digits) > MAX_ROWS) return Number.POSITIVE_INFINITY;
    rows = Math.max(rows, Number(digits));
    columns = Math.max(
      columns,
      [...letters].reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 64, 0),
    );
  }
  return rows * columns;
}

function textOf(cell: unknown): string {
  if (!(cell instanceof Date)) return String(cell ?? '');
  const [day = '', time = ''] = new Date(Math.round(cell.getTime() / 1000) * 1000)
    .toISOString()
    .split(/[T.]/);
  // A workbook holds a time with no day as a moment of 1899.
  if (day < '1900') return time;
  return time === '00:00:00' ? day : `${day} ${time}`;
}
