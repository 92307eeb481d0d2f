import type { ReactNode } from 'react';

import { Screen } from '../../ui/screen';

export function PollsScreen(): ReactNode {
  return <Screen title="Polls" />;
}
