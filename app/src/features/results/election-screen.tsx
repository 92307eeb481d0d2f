import type { ReactNode } from 'react';

import { Screen } from '../../ui/screen';

export function ElectionScreen(): ReactNode {
  return <Screen title="Election" />;
}
