import { around, longestSide, overlaps } from '../geometry/rings.ts';
import type { Language } from '../model/basics.ts';
import { nameOf } from '../text/text.ts';
import type { Atlas, Figure } from './atlas.ts';
import { type Camera, type Point, type Size, toMap, toView } from './camera.ts';
import { inkOn } from './colour.ts';
import { LINE_HEIGHT, wrap } from './labels.ts';
import type { Look, Palette } from './looks.ts';
import type { DrawnDistrict } from './model.ts';

/** In the map's metres, but for a stroke's width, which is in points. */
export type Stroke =
  | { readonly kind: 'fill'; readonly figure: Figure; readonly colour: string }
  | { readonly kind: 'line'; readonly figure: Figure; readonly colour: string; readonly width: number };

/** In the view's points. A text is centred on `x`, with `y` as its baseline. */
export type Mark =
  | (Point & { readonly kind: 'disc'; readonly radius: number; readonly colour: string })
  | (Point & {
      readonly kind: 'text';
      readonly text: string;
      readonly size: number;
      readonly colour: string;
      readonly halo: string;
    });

/**
 * One frame, painted in this order on paper. Hatching is paper-coloured stripes across the whole view, under the
 * ridings that are not hatched: it needs no pattern or shader, so every painter draws it alike and at once.
 */
export interface DrawList extends Size {
  readonly paper: string;
  /** A point of the map is at `scale` times its metres, plus `offset`. */
  readonly scale: number;
  readonly offset: Point;
  readonly hatched: readonly Stroke[];
  readonly stripes: {
    readonly width: number;
    readonly lines: readonly (readonly [number, number, number, number])[];
  };
  readonly strokes: readonly Stroke[];
  readonly marks: readonly Mark[];
}

export interface Scene {
  readonly atlas: Atlas;
  /** By riding code. A riding with none is set aside. */
  readonly looks: ReadonlyMap<string, Look>;
  readonly palette: Palette;
  readonly myCode?: string | undefined;
  /** The riding under the pointer. */
  readonly pointedCode?: string | undefined;
  /** With none, as in an inset, nothing is named. */
  readonly names?: { readonly language: Language; readonly size: number } | undefined;
}

const STRIPE_PITCH = 7;
export const HALO_WIDTH = 3;
/** In points: a riding narrower than this is hard to see and to tap. */
export const TINY = 14;
/** A name may spill a little over the largest circle within its riding, which is seldom all the room that there is. */
const SPILL = 1.25;

function stripesOf({ width, height }: Size, offset: Point): DrawList['stripes'] {
  const lines: [number, number, number, number][] = [];
  // They start from the map's corner, so that they travel with it.
  for (
    let x = ((offset.x + offset.y) % STRIPE_PITCH) - STRIPE_PITCH;
    x < width + height + STRIPE_PITCH;
    x += STRIPE_PITCH
  )
    lines.push([x + 2, -2, x - height - 2, height + 2]);
  return { width: 1.6, lines };
}

function wordsOf(district: DrawnDistrict, look: Look, at: Point, room: number, scene: Scene): Mark[] {
  if (scene.names === undefined || room < scene.names.size / 2) return [];
  const { language, size } = scene.names;
  const name = wrap(nameOf(district, language));
  const letters = look.letters === undefined ? [] : [look.letters];
  const fits = (radius: number): boolean => radius * size <= room * SPILL;
  const lines = fits(name.radius + letters.length / 3)
    ? [...name.lines, ...letters]
    : letters.filter((text) => fits(wrap(text).radius));
  const top = at.y - ((lines.length - 1) * LINE_HEIGHT * size) / 2 + 0.36 * size;
  return lines.map((text, row) => ({
    kind: 'text',
    text,
    size,
    x: at.x,
    y: top + row * LINE_HEIGHT * size,
    colour: inkOn(look.fill),
    halo: look.fill,
  }));
}

const discs = (at: Point, ...rings: [radius: number, colour: string][]): Mark[] =>
  rings.map(([radius, colour]) => ({ kind: 'disc', ...at, radius, colour }));

export function drawList(scene: Scene, camera: Camera, view: Size): DrawList {
  const { atlas, looks, palette } = scene;
  const { paper, ink } = palette;
  const { scale } = camera;
  const level = atlas.levelFor(scale);
  const seen = around(camera.x, camera.y, (view.width / 2 + TINY) / scale, (view.height / 2 + TINY) / scale);
  const aside: Look = { kind: 'aside', fill: palette.aside };
  const [hatched, fills, borders, outlines]: [Stroke[], Stroke[], Stroke[], Stroke[]] = [[], [], [], []];
  const [words, dots, mine]: [Mark[], Mark[], Mark[]] = [[], [], []];

  for (const district of atlas.drawing.districts) {
    if (!overlaps(district.box, seen)) continue;
    const look = looks.get(district.code) ?? aside;
    const shape = atlas.shape(district, level);
    const points = longestSide(district.box) * scale;
    const at = toView(camera, view, district.label[0], district.label[1]);
    (look.hatched ? hatched : fills).push({ kind: 'fill', figure: shape.area, colour: look.fill });
    // Borders thin out as ridings shrink, or a city would be nothing but borders.
    if (points > 4)
      borders.push({
        kind: 'line',
        figure: shape.borders,
        colour: paper,
        width: Math.min(1, 0.2 + points / 120, 0.55 + level * 0.3),
      });
    if (look.marked && points < TINY) dots.push(...discs(at, [5.5, paper], [4.5, ink], [3.4, look.fill]));
    else if (look.outlined)
      outlines.push({ kind: 'line', figure: shape.area, colour: ink, width: points > 60 ? 1.5 : 1 });
    if (district.code === scene.pointedCode)
      outlines.push({ kind: 'line', figure: shape.area, colour: ink, width: 1 });
    const own = wordsOf(district, look, at, district.label[2] * scale, scene);
    words.push(...own);
    if (district.code === scene.myCode) {
      const above = own[0] ? { x: at.x, y: own[0].y - 21 } : at;
      mine.push(...discs(above, [8, paper], [6.5, ink], [2.5, paper]));
    }
  }
  const offset = toView(camera, view, 0, 0);
  return {
    ...view,
    paper,
    scale,
    offset,
    hatched,
    stripes: hatched.length > 0 ? stripesOf(view, offset) : { width: 0, lines: [] },
    strokes: [...fills, ...borders, ...outlines],
    marks: [...words, ...dots, ...mine],
  };
}

export interface Pick {
  readonly district: DrawnDistrict;
  /** False when it is so small that the finger may have meant its neighbour. */
  readonly sure: boolean;
}

/** What is drawn at a point of the view. A lone dot is taken before the riding beneath it. */
export function pick(
  { atlas, looks, myCode }: Scene,
  camera: Camera,
  view: Size,
  point: Point,
  reach: number,
): Pick | undefined {
  const { x, y } = toMap(camera, view, point);
  const isTiny = ({ box }: DrawnDistrict): boolean => longestSide(box) * camera.scale < TINY;
  const distance = ({ label }: DrawnDistrict): number =>
    Math.hypot(label[0] - x, label[1] - y) * camera.scale;
  const [dot, other] = atlas.drawing.districts
    .filter(
      (district) =>
        (looks.get(district.code)?.marked || district.code === myCode) &&
        isTiny(district) &&
        distance(district) <= reach,
    )
    .sort((a, b) => distance(a) - distance(b));
  if (dot) return { district: dot, sure: other === undefined };
  const district = atlas.at({ x, y }, camera.scale, reach);
  return district && { district, sure: !isTiny(district) };
}
