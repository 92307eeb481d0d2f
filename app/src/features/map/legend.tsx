import { mix } from '@election-tracker/core/map/colour';
import type { Scene } from '@election-tracker/core/map/draw-list';
import { FADED, NEUTRALS } from '@election-tracker/core/map/looks';
import { countText } from '@election-tracker/core/text/count';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { makeStyles, useColours } from '../../design/theme';
import { radius, space } from '../../design/tokens';
import { useText } from '../../preferences/language';
import { Hatch } from '../../ui/bar';
import { Text } from '../../ui/text';
import { mapText } from './text';
import type { Reading } from './use-reading';

interface Key {
  readonly label: string;
  readonly style: ViewStyle;
  readonly hatched?: boolean;
}

/** Explains the styles that are on the map now, and no others. The chips explain the parties' colours. */
export function Legend({ scene, reading }: { readonly scene: Scene; readonly reading: Reading }): ReactNode {
  const styles = useStyles();
  const text = useText(mapText);
  const { stage } = useText(countText);
  const { muted } = useColours();
  const { palette, myCode } = scene;
  const looks = [...scene.looks.values()];
  const compared = new Set([...(reading.comparing.data?.values() ?? [])].map(({ kind }) => kind));
  const faded = { backgroundColor: mix(muted, palette.paper, FADED) };
  const keys: (Key | false)[] = [
    compared.has('changed') && {
      label: reading.comparing.baseline?.estimate
        ? text.estimated(text.comparison.changed)
        : text.comparison.changed,
      style: styles.changed,
    },
    (compared.has('same') || compared.has('pending')) && {
      label: compared.has('pending') ? text.fadedOrPending : text.faded,
      style: faded,
    },
    looks.some(({ hatched }) => hatched) && { label: stage.counting, style: styles.solid, hatched: true },
    compared.size === 0 &&
      looks.some(({ hatched, kind }) => !hatched && kind === 'party') && {
        label: text.solid,
        style: styles.solid,
      },
    ...NEUTRALS.map(
      (kind) =>
        kind !== 'aside' &&
        looks.some((look) => look.kind === kind) && {
          label: text.neutral[kind],
          style: { backgroundColor: palette[kind] },
        },
    ),
    reading.election.kind === 'by' && { label: text.notVoting, style: { backgroundColor: palette.aside } },
    myCode !== undefined && { label: text.myRiding, style: styles.mine },
  ];
  return (
    <View style={styles.legend}>
      <View style={styles.keys}>
        {keys
          .filter((key) => key !== false)
          .map(({ label, style, hatched }) => (
            <View key={label} style={styles.key}>
              <View aria-hidden style={[styles.sample, style]}>
                {hatched && <Hatch />}
              </View>
              <Text variant="caption" style={styles.label}>
                {label}
              </Text>
            </View>
          ))}
      </View>
      <Text variant="caption" tone="muted">
        {text.visualAid}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  legend: { gap: space.xs },
  keys: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.xs },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1 },
  sample: { width: 14, height: 14, borderRadius: 3, overflow: 'hidden' },
  solid: { backgroundColor: colours.muted },
  changed: { backgroundColor: colours.edge, borderWidth: 2, borderColor: colours.ink },
  mine: { borderRadius: radius.pill, borderWidth: 4.5, borderColor: colours.ink },
}));
