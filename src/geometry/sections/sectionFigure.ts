import { joinParts, overlay } from '../../figure/compose';
import { sides, translucentPolygon } from '../../figure/parts';
import type { Figure, Parts } from '../../figure/types';
import type { Patch } from './handles';
import { CONTROL_LETTERS } from './report';
import type { Cut } from './types';

/** The frame grows by this factor to hold the plane. */
const PLANE_ROOM = 1.25;
/** The short stretch of each knob's track that shows which way it goes, in the control's own unit. */
const GUIDE = [-12, -6, 0, 6, 12];
const KNOB_SIZE = 2.4;
/** A knob's letter starts this share of the frame's radius outside it, since labels make room only for lines. */
const LETTER_SHIFT = 0.03;

type Drawn = Pick<Cut, 'outline' | 'tiles'>;

export const withSection = (figure: Figure, { outline, tiles }: Drawn): Figure =>
  overlay(figure, { surfaces: [{ kind: 'translucentPolygons', polygons: tiles, fill: 'accentTint' }], lines: outline });

const withParts = (figure: Figure, parts: Partial<Parts>): Figure => ({
  ...joinParts(figure, parts),
  frame: figure.frame,
});

/** The solid with the pale cutting plane, and the section if there is one. */
export function withPlane(plain: Figure, { corners }: Patch, cut: Drawn | null): Figure {
  const frame = { ...plain.frame, radius: plain.frame.radius * PLANE_ROOM };
  const figure = { ...(cut ? withSection(plain, cut) : plain), frame };
  return withParts(figure, { surfaces: [translucentPolygon(corners, 'planeTint')], lines: sides(corners, 'plane') });
}

export function withHandles(figure: Figure, { corners, handles }: Patch): Figure {
  const middle = corners[0].clone().lerp(corners[2], 0.5);
  return withParts(figure, {
    lines: handles.map(({ track }) => ({ points: GUIDE.map(track), tone: 'helper', sign: true })),
    dots: handles.map(({ at }) => ({ at, tone: 'helper', size: KNOB_SIZE })),
    labels: handles.map(({ control, at }) => ({
      id: control,
      at: at
        .clone()
        .sub(middle)
        .setLength(LETTER_SHIFT * figure.frame.radius)
        .add(at),
      text: CONTROL_LETTERS[control],
      tone: 'helper',
      role: 'value',
    })),
  });
}
