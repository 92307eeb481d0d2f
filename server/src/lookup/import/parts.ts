import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { basename } from 'node:path';
import { pipeline, type Readable } from 'node:stream';
import { crc32, createGunzip } from 'node:zlib';
import yauzl from 'yauzl';
import { InputError } from '../../input/problem.ts';
import { isZip } from '../../input/workbook.ts';

/** A file, or a member of a zip file, to be read as a stream. */
export interface Part {
  readonly name: string;
  /** In the bytes that `onRead` counts. */
  readonly size: number;
  chunks(): AsyncIterable<Buffer>;
}

export interface Parts extends Disposable {
  readonly list: readonly Part[];
}

/** Three times the national register, unpacked. */
const MAX_UNPACKED_BYTES = 20e9;

const damaged = (cause: unknown): InputError =>
  new InputError(
    'badArchive',
    `the archive is cut off or damaged (${cause instanceof Error ? cause.message : cause})`,
  );

async function* checked(
  stream: () => Promise<Readable>,
  onChunk: (chunk: Buffer) => void,
): AsyncIterable<Buffer> {
  let size = 0;
  try {
    for await (const chunk of await stream()) {
      size += chunk.length;
      if (size > MAX_UNPACKED_BYTES) throw new InputError('tooLarge', 'the file unpacks to more than 20 GB');
      onChunk(chunk);
      yield chunk;
    }
  } catch (error) {
    throw error instanceof InputError ? error : damaged(error);
  }
}

async function openZip(path: string, members: RegExp, onRead: (bytes: number) => void): Promise<Parts> {
  const zip = await yauzl.openPromise(path, { autoClose: false });
  const entries: yauzl.Entry[] = [];
  for await (const entry of zip.eachEntry()) entries.push(entry);
  const list = entries
    .filter(({ fileName }) => members.test(basename(fileName)) && !fileName.startsWith('__MACOSX'))
    .map((entry) => ({
      name: entry.fileName,
      size: entry.uncompressedSize,
      async *chunks() {
        let sum = 0;
        yield* checked(
          () => zip.openReadStreamPromise(entry),
          (chunk) => {
            sum = crc32(chunk, sum);
            onRead(chunk.length);
          },
        );
        if (sum !== entry.crc32) throw damaged('its checksum is wrong');
      },
    }));
  return { list, [Symbol.dispose]: () => zip.close() };
}

/** Opens a zip, gzip or plain file. `onRead` hears of each chunk, for progress. */
export async function openParts(
  path: string,
  members: RegExp | undefined,
  onRead: (bytes: number) => void,
): Promise<Parts> {
  await using file = await open(path);
  const { buffer: head } = await file.read(Buffer.alloc(4));
  if (members && isZip(head)) {
    return openZip(path, members, onRead).catch((error: unknown) => {
      throw damaged(error);
    });
  }
  const stream = async (): Promise<Readable> => {
    const raw = createReadStream(path)
      .on('data', (chunk) => onRead(chunk.length))
      .pause();
    // The reader of the last stream gets any error.
    return head.readUInt16BE() === 0x1f8b ? pipeline(raw, createGunzip(), () => undefined) : raw;
  };
  const part = {
    name: basename(path),
    size: (await file.stat()).size,
    chunks: () => checked(stream, () => undefined),
  };
  return { list: [part], [Symbol.dispose]: () => undefined };
}
