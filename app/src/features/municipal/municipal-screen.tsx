import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/go';
import { Screen } from '../../ui/screen';

export function MunicipalScreen(_props: ScreenProps<'Municipal'>): ReactNode {
  return <Screen title="Municipal" />;
}
