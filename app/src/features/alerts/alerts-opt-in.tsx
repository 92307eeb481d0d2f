import type { ReactNode } from 'react';

export function AlertsOptIn(): ReactNode {
  return null;
}

/** Whether this device can receive alerts. Onboarding leaves out the step where it cannot. */
export const canOfferAlerts: boolean = false;
