import type { ReactNode } from 'react';

import { Screen } from '../../ui/screen';

export function SourcesScreen(): ReactNode {
  return <Screen title="Sources" />;
}
