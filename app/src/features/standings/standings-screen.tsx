import type { ReactNode } from 'react';

import { Screen } from '../../ui/screen';

export function StandingsScreen(): ReactNode {
  return <Screen title="Standings" />;
}
