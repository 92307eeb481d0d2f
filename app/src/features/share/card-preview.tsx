import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../design/theme';
import { radius } from '../../design/tokens';
import { CARD_WIDTH } from './result-card';

interface Props {
  /** The card's text equivalent. */
  readonly description: string;
  readonly children: ReactNode;
}

/** Shows a card whole in the room that there is. It is scaled, not laid out again, so that it matches its image. */
export function CardPreview({ description, children }: Props): ReactNode {
  const styles = useStyles();
  const [room, setRoom] = useState(0);
  const [height, setHeight] = useState(0);
  const scale = Math.min(1, room / CARD_WIDTH) * SHOWN;
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={(event) => setRoom(event.nativeEvent.layout.width)}
    >
      <View style={[styles.frame, { width: CARD_WIDTH * scale, height: height * scale }]}>
        <View
          aria-hidden
          onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
          style={[styles.scaled, { transform: [{ scale }] }]}
        >
          {children}
        </View>
      </View>
    </View>
  );
}

/** Smaller than it could be, so that the main button shows below it. */
const SHOWN = 0.8;

const useStyles = makeStyles((colours) => ({
  frame: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colours.line,
  },
  scaled: { position: 'absolute', width: CARD_WIDTH, transformOrigin: 'top left' },
}));
