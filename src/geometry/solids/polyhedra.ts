import { Exact } from '../../exact/Exact';
import type { Pose } from '../../figure/types';
import { ExactVector } from '../ExactVector';
import type { Face, SolidBody } from './types';

type Base = Record<string, ExactVector>;

export const ROOT_3 = Exact.of(3).sqrt();

/** A in front on the left, with AD, CD and DD₁ dashed. */
export const BOX_POSE: Pose = { azimuth: -68, elevation: 19, front: -90 };

/** A on the left, B in front and C on the right, with AC dashed. */
export const TRIANGLE_POSE: Pose = { azimuth: -42, elevation: 20, front: -30 };

export const rectangle = (a: Exact, b: Exact): Base => ({
  A: new ExactVector(0, 0, 0),
  B: new ExactVector(a, 0, 0),
  C: new ExactVector(a, b, 0),
  D: new ExactVector(0, b, 0),
});

export const equilateral = (a: Exact): Base => ({
  A: new ExactVector(0, 0, 0),
  B: new ExactVector(a, 0, 0),
  C: new ExactVector(a.div(2), a.mul(ROOT_3).div(2), 0),
});

const around = (names: string[]): [string, string][] => names.map((name, i) => [name, names[(i + 1) % names.length]]);

function polyhedron(vertices: Base, faces: Face[], guides?: Base): SolidBody {
  const edges = faces.flatMap(({ corners }) => around(corners)).filter(([from, to]) => from < to);
  return {
    shape: { kind: 'polyhedron', vertices, faces, edges },
    points: vertices,
    guides,
    lettered: Object.keys(vertices),
  };
}

const bottom = (base: Base): Face => ({ corners: Object.keys(base).reverse(), region: 'base' });

/** The right prism on a base that runs anticlockwise. The vertex above A is A1. */
export function prismOn(base: Base, height: Exact): SolidBody {
  const names = Object.keys(base);
  const vertices = { ...base };
  for (const name of names) vertices[`${name}1`] = new ExactVector(base[name].x, base[name].y, height);
  const walls = around(names).map(([from, to]): Face => ({
    corners: [from, to, `${to}1`, `${from}1`],
    region: 'side',
  }));
  return polyhedron(vertices, [bottom(base), ...walls, { corners: names.map((name) => `${name}1`), region: 'base' }]);
}

/** The pyramid whose apex stands over the centre of its base. Its guides are that centre O and M, the middle of BC. */
export function pyramidOn(base: Base, apex: string, height: Exact): SolidBody {
  const O = ExactVector.mean(Object.values(base));
  const walls = around(Object.keys(base)).map(([from, to]): Face => ({ corners: [from, to, apex], region: 'side' }));
  const vertices = { ...base, [apex]: new ExactVector(O.x, O.y, height) };
  return polyhedron(vertices, [bottom(base), ...walls], { O, M: ExactVector.mean([base.B, base.C]) });
}
