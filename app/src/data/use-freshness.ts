import { notifyManager, replaceEqualDeep } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { documents } from './client';
import { type Freshness, freshnessOf } from './freshness';

let latest: Freshness = { kind: 'current' };

function snapshot(): Freshness {
  latest = replaceEqualDeep(latest, freshnessOf(documents));
  return latest;
}

const subscribe = (onChange: () => void) =>
  documents.queries.getQueryCache().subscribe(notifyManager.batchCalls(onChange));

export const useFreshness = (): Freshness => useSyncExternalStore(subscribe, snapshot);
