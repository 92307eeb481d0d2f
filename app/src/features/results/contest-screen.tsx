import type { ReactNode } from 'react';

import { Screen } from '../../ui/screen';

export function ContestScreen(): ReactNode {
  return <Screen title="Riding" />;
}
export const RidingScreen = ContestScreen;
