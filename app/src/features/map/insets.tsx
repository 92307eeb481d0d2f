import type { Box } from '@election-tracker/core/geometry/rings';
import { fit } from '@election-tracker/core/map/camera';
import { drawList, type Scene } from '@election-tracker/core/map/draw-list';
import type { Drawing } from '@election-tracker/core/map/model';
import { nameOf } from '@election-tracker/core/text/text';
import { memo, type ReactNode, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../design/layout';
import { makeStyles } from '../../design/theme';
import { radius, space } from '../../design/tokens';
import { useLanguage, useText } from '../../preferences/language';
import { ChipRow } from '../../ui/chip';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { Surface, type SurfaceProps } from './surface';
import { mapText } from './text';

const Thumbnail = memo(function Thumbnail({
  scene,
  box,
  side,
}: {
  scene: Scene;
  box: Box;
  side: number;
}): ReactNode {
  const view = useMemo(() => ({ width: side, height: Math.round(side * 0.82) }), [side]);
  const frames = useMemo<SurfaceProps['frames']>(
    () => (paint) => {
      const looks = new Map([...scene.looks].map(([code, look]) => [code, { ...look, marked: false }]));
      paint(drawList({ ...scene, looks, names: undefined }, fit(box, view, 0), view));
      return undefined;
    },
    [scene, box, view],
  );
  return <Surface {...view} frames={frames} />;
});

interface Props {
  readonly scene: Scene;
  readonly insets: Drawing['insets'];
  readonly onShow: (box: Box) => void;
}

/** Small maps of the places that the whole map is too small to show. Each takes the camera there. */
export function Insets({ scene, insets, onShow }: Props): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const text = useText(mapText);
  const { wide, textScale } = useLayout();
  // The large map answers a chip first.
  const later = useDeferredValue(useMemo(() => ({ scene, insets }), [scene, insets]));
  const side = Math.round((wide ? 88 : 76) * Math.min(textScale, 1.7));
  if (later.insets.length === 0) return null;
  return (
    <ChipRow>
      {later.insets.map((inset) => (
        <Touchable
          key={inset.nameEn}
          aria-label={text.zoomTo(nameOf(inset, language))}
          onPress={() => onShow(inset.box)}
          style={[styles.inset, { width: side + 2 }]}
        >
          <View style={styles.frame}>
            <Thumbnail scene={later.scene} box={inset.box} side={side} />
          </View>
          <Text variant="caption" tone="muted" align="center" numberOfLines={2}>
            {nameOf(inset, language)}
          </Text>
        </Touchable>
      ))}
    </ChipRow>
  );
}

const useStyles = makeStyles((colours) => ({
  inset: { gap: space.xs },
  frame: { borderRadius: radius.md, borderWidth: 1, borderColor: colours.line, overflow: 'hidden' },
}));
