import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

/** An answer that is ready to send: hashed and compressed once, however many ask for it. */
export interface Body {
  readonly etag: string;
  readonly type: string;
  readonly identity: Buffer;
  readonly gzip: Buffer;
  readonly br: Buffer;
}

/** Brotli's best level takes about a millisecond a kilobyte, which only small, much-asked documents repay. */
const BEST_LEVEL_BYTES = 32 * 1024;

export async function prepareBody(
  text: string | Buffer,
  type = 'application/json; charset=utf-8',
): Promise<Body> {
  const identity = typeof text === 'string' ? Buffer.from(text) : text;
  const params = {
    [constants.BROTLI_PARAM_QUALITY]: identity.length <= BEST_LEVEL_BYTES ? 11 : 6,
    [constants.BROTLI_PARAM_SIZE_HINT]: identity.length,
  };
  const [gzipped, br] = await Promise.all([
    promisify(gzip)(identity),
    promisify(brotliCompress)(identity, { params }),
  ]);
  // Weak, because one tag stands for all three encodings.
  return {
    etag: `W/"${hash('sha256', identity, 'base64url').slice(0, 22)}"`,
    type,
    identity,
    gzip: gzipped,
    br,
  };
}
