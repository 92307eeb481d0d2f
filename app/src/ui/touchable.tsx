import { HttpsUrl } from '@election-tracker/core/model/basics';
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
import { areLinksInvented, openLink } from './open-link';

/** On the web, `to` and `url` make real links, which can be copied or opened in a new tab. */
export interface Action {
  /** A screen to open. */
  readonly to?: Destination;
  /** An outside page to open. */
  readonly url?: string;
  readonly onPress?: () => void;
}

export interface TouchableProps extends Action, Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** react-native-web answers Space for buttons alone, and leaves Enter on a link to the browser. */
const OWN_KEYS: Readonly<Record<string, string>> = { switch: ' ', radio: ' ', tab: ' ', link: 'Enter' };

function hrefOf({ to, url }: Action): string | undefined {
  if (Platform.OS !== 'web') return undefined;
  if (to) return addressOfScreen(to[0], to[1]);
  return HttpsUrl.allows(url) && !areLinksInvented() ? url : undefined;
}

/** Whatever can be tapped. It dims while pressed. */
export function Touchable({
  to,
  url,
  onPress,
  style,
  role = to || url ? 'link' : 'button',
  ...rest
}: TouchableProps): ReactNode {
  const href = hrefOf({ to, url });
  function act(): void {
    onPress?.();
    if (to) go(...to);
    if (url) void openLink(url);
  }
  function press(event: GestureResponderEvent): void {
    if (href) {
      const { metaKey, ctrlKey, shiftKey } = event as unknown as MouseEvent;
      if (metaKey || ctrlKey || shiftKey) return;
      event.preventDefault();
    }
    act();
  }
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== OWN_KEYS[role] || rest.disabled) return;
    event.preventDefault();
    act();
  }
  const forWeb: object = href ? { href, hrefAttrs: { rel: 'noreferrer' } } : { onKeyDown };
  return (
    <Pressable
      role={role}
      {...(Platform.OS === 'web' && forWeb)}
      {...rest}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.55 }, disabled: { opacity: 0.4 } });
