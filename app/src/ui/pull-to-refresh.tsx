import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColours } from '../design/theme';

export function PullToRefresh(props: RefreshControlProps): ReactNode {
  const { muted, ink, card } = useColours();
  return <RefreshControl tintColor={muted} colors={[ink]} progressBackgroundColor={card} {...props} />;
}
