import { setImmediate } from 'node:timers/promises';

const ROWS_PER_STATEMENT = 250;

/** SQLite blocks while it works, so long writes go in slices, with requests answered in between. */
export async function inBatches<Row>(
  rows: readonly Row[],
  write: (batch: Row[]) => Promise<unknown>,
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await write(rows.slice(start, start + ROWS_PER_STATEMENT));
    await setImmediate();
  }
}
