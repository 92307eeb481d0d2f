import type { ReactNode } from 'react';

import { Screen } from '../../ui/screen';

export function FindScreen(): ReactNode {
  return <Screen title="Find riding" />;
}
