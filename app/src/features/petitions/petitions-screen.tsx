import type { ReactNode } from 'react';

import { Screen } from '../../ui/screen';

export function PetitionsScreen(): ReactNode {
  return <Screen title="Petitions" />;
}
