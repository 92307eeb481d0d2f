import type { ReactNode } from 'react';

export function UpcomingCard(): ReactNode {
  return null;
}
