import type { ReactNode } from 'react';

export function AlertsSettings(): ReactNode {
  return null;
}
