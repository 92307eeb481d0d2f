import { unzipSync } from 'fflate';
import { InputError } from '../../input/problem.ts';

const MOST_UNPACKED_BYTES = 400 * 1024 * 1024;
const WANTED = /\.(?:shp|dbf|prj|cpg|(?:geo)?json|zip)$/i;

export const isZip = (bytes: Uint8Array): boolean => bytes[0] === 0x50 && bytes[1] === 0x4b;

/** The map files of an archive and of the archives directly inside it, by lower-case path. Nothing is written to disk. */
export function unzipMapFiles(archive: Uint8Array): Map<string, Uint8Array> {
  const files = new Map<string, Uint8Array>();
  let unpacked = 0;
  function open(bytes: Uint8Array, within: string): void {
    const members = unzipSync(bytes, {
      filter({ name, size, originalSize }) {
        if (!WANTED.test(name) || name.includes('__MACOSX')) return false;
        unpacked += Math.max(size, originalSize);
        if (unpacked > MOST_UNPACKED_BYTES)
          throw new InputError('tooLarge', 'the archive unpacks to more than 400 MB');
        return true;
      },
    });
    for (const [name, content] of Object.entries(members)) {
      const path = within + name.toLowerCase();
      if (!path.endsWith('.zip')) files.set(path, content);
      else if (within === '') open(content, `${path}/`);
    }
  }
  try {
    open(archive, '');
  } catch (error) {
    throw error instanceof InputError ? error : new InputError('badZip', 'the archive is damaged or cut off');
  }
  return files;
}
