import { InputError } from './problem.ts';

/** Drops a BOM. Bytes that are not in the encoding are refused, since they would garble names. */
export function decodeText(
  bytes: Uint8Array,
  encoding: 'utf-8' | 'windows-1252' = 'utf-8',
  remedy?: string,
): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new InputError(
      'badEncoding',
      `the file is not ${encoding.toUpperCase()} text, or is cut off inside a character${remedy ? `: ${remedy}` : ''}`,
    );
  }
}

/** A site that fails often answers 200 with a web page. */
export function refuseWebPage(text: string): void {
  if (/^\s*</.test(text)) throw new InputError('errorPage', 'this is a web page, not the expected file', 1);
}
