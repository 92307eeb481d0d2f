import type { ReactNode } from 'react';
import { useText } from '../preferences/language';
import { Screen } from '../ui/screen';
import { EmptyState } from '../ui/states';
import { go } from './go';
import { navigationText } from './text';

export function NotFoundScreen(): ReactNode {
  const text = useText(navigationText);
  return (
    <Screen title={text.notFound}>
      <EmptyState message={text.notFoundHelp} action={{ label: text.goHome, onPress: () => go('Home') }} />
    </Screen>
  );
}
