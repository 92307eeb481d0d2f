import { parentPort, workerData } from 'node:worker_threads';
import { InputError } from '../../input/problem.ts';
import type { Declaration } from '../declaration.ts';
import { type BuildOptions, buildMap } from './build-map.ts';
import { districtsOf } from './districts.ts';
import { mergeLand } from './land.ts';
import { readRows } from './read-rows.ts';

interface MapJob extends BuildOptions {
  readonly files: readonly Uint8Array[];
  readonly declaration: Declaration;
  readonly expected: number;
}

const jobs = {
  map({ files, declaration, expected, ...options }: MapJob) {
    const rows = files.flatMap((bytes) => readRows(bytes, declaration.layer));
    return buildMap(districtsOf(rows, declaration, expected), options);
  },
  coast: (file: Uint8Array) => mergeLand(readRows(file).map(({ rings }) => rings)),
};
export type Jobs = typeof jobs;

try {
  const { job, input } = workerData as { job: keyof Jobs; input: never };
  parentPort?.postMessage({ output: jobs[job](input) });
} catch (error) {
  if (!(error instanceof InputError)) throw error;
  parentPort?.postMessage({ refusal: { code: error.code, cause: error.message } });
}
