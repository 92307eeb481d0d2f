import type { ReactNode } from 'react';

import { Screen } from '../../ui/screen';

export function ScheduledScreen(): ReactNode {
  return <Screen title="Scheduled" />;
}
