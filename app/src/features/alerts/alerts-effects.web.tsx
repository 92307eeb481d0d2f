import type { ReactNode } from 'react';

export function AlertsEffects(): ReactNode {
  return null;
}
