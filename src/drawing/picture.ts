import { GLYPHS } from '../notation/glyphs';
import type { Drawing, Lettering } from './drawing';
import { boxAround, unionOf } from './ink';
import type { Box, CanvasSize } from './View';

/** Outlines as SVG path data, by their glyphs' ids. */
export type Font = Readonly<Partial<Record<string, { path: string }>>>;

/** Words are set in a font of their own. Without one, the glyphs are those of notation. */
export interface Text extends Lettering {
  font?: Font;
}

/** What a painter paints: a figure's drawing, a card of results, or both. */
export interface Picture extends CanvasSize, Pick<Drawing, 'shading' | 'strokes' | 'spots'> {
  letterings: Text[];
}

export const outlineOf = ({ font = GLYPHS }: Text, id: string): string | undefined => font[id]?.path;

/** Whether every character has an outline. Skia could not paint one that has none. */
export const isOutlined = ({ letterings }: Picture): boolean =>
  letterings.every((text) => text.box.glyphs.every(({ id }) => outlineOf(text, id) !== undefined));

const pointsOf = (flat: readonly number[]) =>
  Array.from({ length: flat.length / 2 }, (_, i): [number, number] => [flat[2 * i], flat[2 * i + 1]]);

/** The box around all that is painted. */
export function boundsOf({ shading, strokes, spots, letterings }: Picture): Box {
  const boxes = [
    boxAround(pointsOf(shading.points), 0),
    ...strokes.map(({ points, width }) => boxAround(pointsOf(points), width / 2)),
    ...spots.map(({ x, y, radius }) => boxAround([[x, y]], radius)),
    ...letterings.map(({ box, x, y, size }) => ({
      left: x,
      top: y - box.ascent * size,
      right: x + box.width * size,
      bottom: y + box.descent * size,
    })),
  ];
  return unionOf(boxes);
}

function moved(picture: Picture, dx: number, dy: number): Picture {
  const flat = (points: number[]) => points.map((value, i) => value + (i % 2 ? dy : dx));
  const placed = <Part extends { x: number; y: number }>(part: Part) => ({ ...part, x: part.x + dx, y: part.y + dy });
  return {
    ...picture,
    shading: { ...picture.shading, points: flat(picture.shading.points) },
    strokes: picture.strokes.map((stroke) => ({ ...stroke, points: flat(stroke.points) })),
    spots: picture.spots.map(placed),
    letterings: picture.letterings.map(placed),
  };
}

/** Cut down to what is painted and a margin, in whole points. One narrower than `leastWidth` is centred in that. */
export function cropped(picture: Picture, margin: number, leastWidth = 0): Picture {
  const { left, top, right, bottom } = boundsOf(picture);
  const width = Math.max(leastWidth, Math.ceil(right - left + 2 * margin));
  const height = Math.ceil(bottom - top + 2 * margin);
  return { ...moved(picture, (width - left - right) / 2, (height - top - bottom) / 2), width, height };
}

/** A picture with a card of the same width below it. A card has no shading. */
export function overCard(picture: Picture, card: Picture): Picture {
  const { strokes, spots, letterings } = moved(card, 0, picture.height);
  return {
    ...picture,
    height: picture.height + card.height,
    strokes: picture.strokes.concat(strokes),
    spots: picture.spots.concat(spots),
    letterings: picture.letterings.concat(letterings),
  };
}

export const BLANK: Omit<Picture, keyof CanvasSize> = {
  shading: { points: [], colors: [], indices: [] },
  strokes: [],
  spots: [],
  letterings: [],
};
