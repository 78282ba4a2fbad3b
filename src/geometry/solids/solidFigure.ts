import { Vector3 } from 'three';
import { meanOf } from '../../figure/compose';
import { levelCircle, nameLabel, segment } from '../../figure/parts';
import type { Figure, Frame, Line } from '../../figure/types';
import type { Fill } from '../../theme/theme';
import type { Solid } from './registry';
import type { Polyhedron, Region, Shape } from './types';

type Body = Pick<Figure, 'surfaces' | 'lines' | 'frame'>;
type FillOf = (region: Region) => Fill;

/** Centres a solid on its own axis, so that it spins in place, and a little below half its height if it tapers. */
function uprightFrame(points: readonly Vector3[]): Frame {
  const center = meanOf(points);
  center.z = (center.z + Math.max(...points.map(({ z }) => z)) / 2) / 2;
  return { center, radius: Math.max(...points.map((point) => point.distanceTo(center))) };
}

function polyhedronBody({ vertices, faces, edges }: Polyhedron, fillOf: FillOf): Body {
  const at = Object.fromEntries(Object.entries(vertices).map(([name, vertex]) => [name, vertex.toVector3()]));
  return {
    surfaces: [
      {
        kind: 'polyhedron',
        faces: faces.map(({ corners, region }) => ({ corners: corners.map((name) => at[name]), fill: fillOf(region) })),
      },
    ],
    lines: edges.map((name) => ({ ...segment(at[name[0]], at[name[1]], 'edge'), name })),
    frame: uprightFrame(Object.values(at)),
  };
}

const rim = (center: Vector3, radius: number, name: string): Line => ({
  ...levelCircle(center, radius, 'edge'),
  name: [name],
});

function revolvedBody(baseRadius: number, topRadius: number, height: number, fillOf: FillOf): Body {
  const bottom = new Vector3();
  const top = new Vector3(0, 0, height);
  return {
    surfaces: [{ kind: 'revolved', baseRadius, topRadius, height, sideFill: fillOf('side'), baseFill: fillOf('base') }],
    lines: [
      segment(bottom, top, 'fine'),
      rim(bottom, baseRadius, 'O'),
      ...(topRadius ? [rim(top, topRadius, 'O1')] : []),
    ],
    frame: uprightFrame(
      [-1, 1].flatMap((side) => [new Vector3(side * baseRadius, 0, 0), new Vector3(side * topRadius, 0, height)]),
    ),
  };
}

function bodyOf(shape: Shape, fillOf: FillOf): Body {
  if (shape.kind === 'polyhedron') return polyhedronBody(shape, fillOf);
  const r = shape.r.toNumber();
  const center = new Vector3();
  switch (shape.kind) {
    case 'cylinder':
      return revolvedBody(r, r, shape.h.toNumber(), fillOf);
    case 'cone':
      return revolvedBody(r, 0, shape.h.toNumber(), fillOf);
    case 'sphere':
      return {
        surfaces: [{ kind: 'sphere', center, radius: r, fill: fillOf('side') }],
        lines: [rim(center, r, 'O')],
        frame: { center, radius: r * 1.1 },
      };
    case 'torus':
      return {
        surfaces: [{ kind: 'torus', ringRadius: shape.R.toNumber(), tubeRadius: r, fill: fillOf('side') }],
        lines: [],
        frame: { center, radius: shape.R.toNumber() + r },
      };
  }
}

/** The closed solid as the textbook draws it, with the faces of the given regions lit. */
export function solidFigure({ shape, points, lettered }: Solid, lit: readonly Region[] = []): Figure {
  const labels = lettered.map((name) => nameLabel(name, points[name].toVector3()));
  // Edges show where a vertex is. A centre needs a dot, and so does an apex seen from above.
  const dotted = shape.kind === 'polyhedron' ? [] : labels;
  return {
    ...bodyOf(shape, (region) => (lit.includes(region) ? 'lit' : 'face')),
    dots: dotted.map(({ id, at }) => ({ at, tone: 'edge', size: id[0] === 'O' ? 1 : 0.6 })),
    labels,
  };
}
