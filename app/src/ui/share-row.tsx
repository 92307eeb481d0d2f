import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../design/layout';
import { space } from '../design/tokens';
import { VoteBar } from './bar';
import { Text } from './text';

interface Props {
  readonly name: string;
  /** Follows the name in a quieter type. */
  readonly aside?: string;
  readonly figure: string;
  readonly percent?: string;
  /** From 0 to 1. */
  readonly share: number;
  readonly colour: string;
  readonly hatched?: boolean;
}

/** A name, its figures and their bar. A screen reader takes it as one line. */
export function ShareRow({ name, aside, figure, percent, ...bar }: Props): ReactNode {
  const { cramped, textScale } = useLayout();
  return (
    <View accessible style={styles.row}>
      <View style={!cramped && styles.line}>
        <Text variant="strong" style={!cramped && styles.name}>
          {name}
          {aside ? <Text variant="small" tone="muted">{` ${aside}`}</Text> : null}
        </Text>
        <View style={[styles.line, cramped && styles.wrapping]}>
          <Text variant="strong" figures>
            {figure}
          </Text>
          {percent !== undefined && (
            <Text
              variant="small"
              tone="muted"
              align="right"
              figures
              style={!cramped && { minWidth: 51 * textScale }}
            >
              {percent}
            </Text>
          )}
        </View>
      </View>
      <VoteBar {...bar} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'baseline', columnGap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  name: { flex: 1 },
});
