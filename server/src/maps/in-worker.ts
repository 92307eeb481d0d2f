import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { InputError } from '../input/problem.ts';
import type { Jobs } from './build/worker.ts';

const MOST_HEAP_MB = 2048;

/** A build takes seconds and up to a gigabyte, so they take turns. */
let queue: Promise<unknown> = Promise.resolve();

/** Runs a build on another thread, so that no request waits for it. */
export function inWorker<Job extends keyof Jobs>(
  job: Job,
  input: Parameters<Jobs[Job]>[0],
  signal?: AbortSignal,
): Promise<ReturnType<Jobs[Job]>> {
  const done = queue.then(async () => {
    signal?.throwIfAborted();
    const worker = new Worker(new URL('./build/worker.ts', import.meta.url), {
      workerData: { job, input },
      resourceLimits: { maxOldGenerationSizeMb: MOST_HEAP_MB },
    });
    try {
      const [{ output, refusal }] = await once(worker, 'message', { signal });
      if (refusal) throw new InputError(refusal.code, refusal.cause);
      return output;
    } finally {
      await worker.terminate();
    }
  });
  queue = done.catch(() => undefined);
  return done;
}
