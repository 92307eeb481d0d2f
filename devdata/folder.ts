import { existsSync } from 'node:fs';
import { join } from 'node:path';

const beside = join(import.meta.dirname, '..', '..', 'shared', 'sources');

/** The authorities' saved files, when they lie beside the checkout. They are never part of it. */
export const SAVED_FOLDER: string | undefined = existsSync(beside) ? beside : undefined;

/** For the tests that run only when `SAVED_FOLDER` is there. */
export const savedPath = (...parts: string[]): string => join(beside, ...parts);
