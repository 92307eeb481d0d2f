import type { ReactNode } from 'react';
import { useText } from '../../preferences/language';
import { Text } from '../../ui/text';
import { Switches } from './switches';
import { alertsText } from './text';

/** Whether this device can receive alerts. Onboarding leaves out the step where it cannot. */
export const canOfferAlerts: boolean = true;

export function AlertsOptIn(): ReactNode {
  return (
    <>
      <Text tone="muted">{useText(alertsText).pitch}</Text>
      <Switches />
    </>
  );
}
