import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { addressOfScreen } from '../navigation/addresses';
import { type Destination, go } from '../navigation/go';

export interface Action {
  /** A screen to open. On the web this makes a real link, which can be opened in a new tab. */
  readonly to?: Destination;
  readonly onPress?: () => void;
}

export interface TouchableProps extends Action, Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** Whatever can be tapped. It dims while pressed. */
export function Touchable({ to, onPress, style, ...rest }: TouchableProps): ReactNode {
  function press(event: GestureResponderEvent): void {
    if (to && Platform.OS === 'web') {
      const { metaKey, ctrlKey, shiftKey } = event as unknown as MouseEvent;
      if (metaKey || ctrlKey || shiftKey) return;
      event.preventDefault();
    }
    onPress?.();
    if (to) go(...to);
  }
  return (
    <Pressable
      role={to ? 'link' : 'button'}
      {...(to && Platform.OS === 'web' && { href: addressOfScreen(to[0], to[1]) })}
      {...rest}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.55 }, disabled: { opacity: 0.4 } });
