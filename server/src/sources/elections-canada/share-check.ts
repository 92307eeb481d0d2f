import { shareTenths } from '@election-tracker/core/count/share';
import { InputError, quote } from '../../input/problem.ts';

/** The authority prints each share, which shows a row that was lost, repeated or shifted. */
export function checkShare(printed: string, votes: number, valid: number, line?: number): void {
  const tenths = shareTenths(votes, valid);
  // A share that ends in exactly half a tenth may be rounded either way.
  if (
    tenths === null ||
    (printed !== '' && Math.abs(Number(printed) * 10 - (votes * 1000) / valid) <= 0.500001)
  )
    return;
  throw new InputError(
    'wrongShare',
    `${votes} of ${valid} votes is ${tenths / 10}%, but the file says ${quote(printed)}: a row is lost, repeated or wrong`,
    line,
  );
}
