import type { ReactNode } from 'react';

export function RidingFinder(_props: { readonly onDone?: () => void }): ReactNode {
  return null;
}
