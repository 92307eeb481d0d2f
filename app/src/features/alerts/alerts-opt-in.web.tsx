import type { ReactNode } from 'react';

export const canOfferAlerts: boolean = false;

export function AlertsOptIn(): ReactNode {
  return null;
}
