import type { Page } from 'playwright-core';

interface Fiber {
  readonly flags: number;
  readonly memoizedProps: { contest?: { id?: string } } | null;
  readonly child: Fiber | null;
  readonly sibling: Fiber | null;
  readonly alternate: Fiber | null;
}

/** Call before the page opens. It listens where React's developer tools would, which a production build allows. */
export async function watchRenders(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const PERFORMED_WORK = 1;
    const rendered = new Set<string>();
    function walk(first: Fiber | null): void {
      for (let fiber = first; fiber; fiber = fiber.sibling) {
        const id = fiber.memoizedProps?.contest?.id;
        if (id && fiber.flags & PERFORMED_WORK) rendered.add(id);
        // A branch that React skipped keeps its old children, and their old flags.
        if (fiber.child !== fiber.alternate?.child) walk(fiber.child);
      }
    }
    Object.assign(window, {
      rendered,
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot: (_: number, root: { current: Fiber }) => walk(root.current),
      },
    });
  });
}

/** The contests whose components have rendered since the last call. */
export function takeRenders(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const { rendered } = window as unknown as { rendered: Set<string> };
    const ids = [...rendered].sort();
    rendered.clear();
    return ids;
  });
}
