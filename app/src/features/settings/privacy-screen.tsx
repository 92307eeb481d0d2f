import type { ReactNode } from 'react';

import { Screen } from '../../ui/screen';

export function PrivacyScreen(): ReactNode {
  return <Screen title="Privacy" />;
}
