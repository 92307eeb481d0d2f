import type { Petition } from '@election-tracker/core/model/petition';
import { wordsOf } from '@election-tracker/core/petitions/search';
import { useEffect } from 'react';

const SLICE = 25;

/** Folds the petitions' words a few at a time, so that the first key typed does not have to fold them all. */
export function useSearchReady(petitions: readonly Petition[] | undefined): void {
  useEffect(() => {
    let timer = setTimeout(() => foldFrom(0));
    function foldFrom(start: number): void {
      const slice = petitions?.slice(start, start + SLICE) ?? [];
      for (const petition of slice) wordsOf(petition);
      if (slice.length > 0) timer = setTimeout(() => foldFrom(start + SLICE));
    }
    return () => clearTimeout(timer);
  }, [petitions]);
}
