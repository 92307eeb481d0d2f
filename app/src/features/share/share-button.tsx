import type { Contest } from '@election-tracker/core/model/contest';
import type { ReactNode } from 'react';

export function ShareButton(_props: { readonly contest: Contest }): ReactNode {
  return null;
}
