import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/go';
import { Screen } from '../../ui/screen';

export function MunicipalVoteScreen(_props: ScreenProps<'MunicipalVote'>): ReactNode {
  return <Screen title="Municipal vote" />;
}
