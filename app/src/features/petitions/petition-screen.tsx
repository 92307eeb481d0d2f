import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/go';
import { Screen } from '../../ui/screen';

export function PetitionScreen(_props: ScreenProps<'Petition'>): ReactNode {
  return <Screen title="Petition" />;
}
