import type { ReactNode } from 'react';

import { Screen } from '../../ui/screen';

export function ElectionsScreen(): ReactNode {
  return <Screen title="Elections" />;
}
