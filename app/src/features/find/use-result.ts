import { useEffect, useState } from 'react';

/**
 * The result of a task, which must be memoized and must not reject. It is undefined from the moment that the task
 * changes, so that an answer is never shown under another question.
 */
export function useResult<Result>(
  task: (() => Promise<Result>) | undefined,
  delayMs = 0,
): Result | undefined {
  const [done, setDone] = useState<{ task: unknown; result: Result }>();
  useEffect(() => {
    if (task === undefined) return;
    let wanted = true;
    const timer = setTimeout(async () => {
      const result = await task();
      if (wanted) setDone({ task, result });
    }, delayMs);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [task, delayMs]);
  return task !== undefined && done?.task === task ? done.result : undefined;
}
