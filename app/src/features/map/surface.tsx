import type { Size } from '@election-tracker/core/map/camera';
import type { DrawList } from '@election-tracker/core/map/draw-list';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import {
  Canvas,
  createPicture,
  FillType,
  PaintStyle,
  Picture,
  Skia,
  StrokeJoin,
  useTypeface,
} from '@shopify/react-native-skia';
import { type ReactNode, useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { skiaPainter } from './paint-skia';

export interface SurfaceProps extends Size {
  /** Calls `paint` at once and for each later frame, until the function that it returns is called. */
  readonly frames: (paint: (list: DrawList) => void) => (() => void) | undefined;
}

/** Paints draw lists with Skia. A frame goes straight to the canvas, with no React render. */
export function Surface({ width, height, frames }: SurfaceProps): ReactNode {
  const typeface = useTypeface(Inter_600SemiBold);
  const [{ paint, blank }] = useState(() => ({
    paint: skiaPainter({ Skia, FillType, PaintStyle, StrokeJoin }),
    blank: createPicture(() => undefined),
  }));
  const picture = useSharedValue(blank);
  useEffect(
    () =>
      frames((list) =>
        picture.set(createPicture((canvas) => paint(canvas, list, typeface), { width, height })),
      ),
    [frames, paint, picture, typeface, width, height],
  );
  return (
    <Canvas pointerEvents="none" style={{ width, height }}>
      <Picture picture={picture} />
    </Canvas>
  );
}
