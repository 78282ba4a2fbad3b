import type { Exact } from '../../exact/Exact';
import { points, type Expr } from '../../notation/expr';
import { math } from '../../notation/math';
import { phrase, type Phrase } from '../../notation/phrase';
import { ExactVector } from '../ExactVector';
import type { Solid } from '../solids/registry';
import type { Polyhedron } from '../solids/types';

/** A point of the base, with its distance from the base's centre O₁ and the step that gives it. */
export interface Spoke {
  name: string;
  at: ExactVector;
  length: Exact;
  step: Phrase;
}

/** A right prism, regular pyramid, cylinder or cone, reduced to what its spheres depend on. */
export interface Axial {
  baseCenter: ExactVector;
  height: Exact;
  /** Null where the solid ends in a second base. */
  apex: string | null;
  round: boolean;
  /** To a point of the circle around the base. */
  outer: Spoke;
  /** To where the circle inside the base touches its edge. Null where there is no such circle. */
  inner: Spoke | null;
}

export const above = ({ baseCenter }: Axial, height: Exact): ExactVector =>
  baseCenter.add(new ExactVector(0, 0, height));

export const baseOf = ({ faces }: Polyhedron): string[] => [...faces[0].corners].reverse();

function polyhedronAxial(shape: Polyhedron): Axial {
  const { vertices } = shape;
  const base = baseOf(shape);
  const baseCenter = ExactVector.mean(base.map((name) => vertices[name]));
  const raised = Object.keys(vertices).filter((name) => !base.includes(name));
  const [first, second, third] = base;
  const edge = vertices[second].distanceTo(vertices[third]);
  const spoke = (name: string, at: ExactVector, key: Phrase['key'], side: Expr): Spoke => {
    const length = baseCenter.distanceTo(at);
    const equation = math`O_1${points(name)} = ${length.div(edge)}${side} = ${length}`;
    return { name, at, length, step: phrase(key, { point: points(name), side, equation }) };
  };
  const middles = base.map((name, i) => ExactVector.mean([vertices[name], vertices[base[(i + 1) % base.length]]]));
  const inner = spoke('M', middles[1], 'spheres.baseApothem', points(second, third));
  // The base has a circle around it, so its centre's nearest point on each edge is that edge's middle.
  const touchesAll = middles.every((middle) => middle.sub(baseCenter).lengthSquared().equals(inner.length.square()));
  return {
    baseCenter,
    height: vertices[raised[0]].z,
    apex: raised.length === 1 ? raised[0] : null,
    round: false,
    outer: spoke(first, vertices[first], 'spheres.baseCircumradius', points(first, second)),
    inner: touchesAll ? inner : null,
  };
}

/** Null for the sphere and the torus, which stand on no base. */
export function axialOf({ shape, points: named }: Solid): Axial | null {
  if (shape.kind === 'polyhedron') return polyhedronAxial(shape);
  if (shape.kind === 'sphere' || shape.kind === 'torus') return null;
  const step = phrase('spheres.baseRadius', { point: points('B'), equation: math`O_1B = ${shape.r}` });
  const rim = { name: 'B', at: named.B, length: shape.r, step };
  const apex = shape.kind === 'cone' ? 'P' : null;
  return { baseCenter: named.O, height: shape.h, apex, round: true, outer: rim, inner: rim };
}

/** Name the axis and give its length, the height, then a spoke. A pyramid given by its edge alone derives its height. */
export function openingSteps({ apex, height, round, outer }: Axial, { sizes }: Solid, spoke: Spoke): Phrase[] {
  const center = points('O1');
  if (!apex) {
    const values = { bottom: center, top: points('O2'), equation: math`O_1O_2 = ${height}` };
    return [phrase(round ? 'spheres.roundBases' : 'spheres.bases', values), spoke.step];
  }
  const axis = points(apex, 'O1');
  if ('h' in sizes) {
    return [
      phrase(round ? 'spheres.roundBase' : 'spheres.base', { center, equation: math`${axis} = ${height}` }),
      spoke.step,
    ];
  }
  const equation = math`${axis} = \sqrt{${points(apex, outer.name)}^2−${points('O1', outer.name)}^2} = ${height}`;
  const steps = [phrase('spheres.baseCenter', { center }), outer.step, phrase('spheres.height', { equation })];
  return spoke === outer ? steps : [...steps, spoke.step];
}
