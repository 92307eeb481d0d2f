import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/go';
import { Screen } from '../../ui/screen';

export function MapScreen(_props: ScreenProps<'Map'>): ReactNode {
  return <Screen title="Map" />;
}
