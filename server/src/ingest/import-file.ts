import { write } from '../publish/write.ts';
import type { Tracker } from '../tracker.ts';
import { type Outcome, prepare, storeDelivery } from './delivery.ts';
import type { Format, SourceFile } from './format.ts';

/** Stores one file and publishes what it changes. Throws the cause when it is refused, and then changes nothing. */
export async function importFile(
  tracker: Tracker,
  format: Format,
  file: SourceFile,
  electionId?: string,
): Promise<Outcome> {
  const delivery = await prepare(tracker, format, file, electionId);
  if (delivery.error !== undefined) throw delivery.error;
  return write(tracker, 'import', async (change) => {
    const outcome = await storeDelivery(change, delivery);
    if (outcome.error !== undefined) throw outcome.error;
    return outcome;
  });
}
