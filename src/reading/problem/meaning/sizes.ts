/** The sizes of solids, circles and spheres, as values. */
import { Real } from '../../../exact/Real';
import { isSolid } from '../../../geometry/conditions/solids';
import { lengthOf, termOf } from '../../../geometry/conditions/terms';
import type { SolidMeasure, SolidSpec, Term } from '../../../geometry/conditions/types';
import type { Working } from '../types';
import { alike, type Context } from './Context';
import { angle, type Ball, type Thing, times, unreadable, type Value, value, verticesOf } from './things';

export const constant = (real: Real): Value => ({ ...value(termOf(real) ?? unreadable(), 0), constant: real });

/** π, or the value that the problem gives it. */
export const piOf = ({ survey }: Context): Term => constant(survey.pi ?? Real.PI).term;

function workingOf(spec: SolidSpec, name: SolidMeasure, isBody: boolean): Working | undefined {
  const vertices = verticesOf(spec);
  const picks = isBody || vertices.length !== 4 ? undefined : vertices;
  if (/^(circum|in)/.test(name))
    return { tool: 'spheres', kind: name.startsWith('in') ? 'inscribed' : 'circumscribed', picks };
  if (isBody) return { tool: 'viewer' };
  return picks && name === 'volume' ? { tool: 'measure', kind: 'volume', picks } : undefined;
}

export function solidMeasure(context: Context, spec: SolidSpec, name: SolidMeasure): Value {
  const body = context.conditions.find(isSolid);
  const isBody = body !== undefined && alike(body, spec);
  const term: Term = isBody ? { kind: 'measure', name } : { kind: 'measure', name, of: spec };
  const working = workingOf(spec, name, isBody);
  if (name.endsWith('Deg')) return angle(term, working);
  const power = /volume/i.test(name) ? 3 : name.endsWith('Area') ? 2 : 1;
  const isRound = 'centre' in spec || name.includes('sphere');
  const hasPi = isRound && name !== 'axialArea' && (power > 1 || name.endsWith('Perimeter'));
  const { pi } = context.survey;
  return value(
    pi && hasPi ? times({ kind: 'quotient', of: [piOf(context), { kind: 'pi' }] }, term) : term,
    power,
    working,
  );
}

const BALL_MEASURES = {
  circumscribed: { radius: 'circumradius', surfaceArea: 'circumsphereArea', volume: 'circumsphereVolume' },
  inscribed: { radius: 'inradius', surfaceArea: 'insphereArea', volume: 'insphereVolume' },
} as const;

export const ballMeasure = (context: Context, { spec, which }: Ball, name: 'radius' | 'surfaceArea' | 'volume') =>
  solidMeasure(context, spec, BALL_MEASURES[which][name]);

export function radiusOf(context: Context, owner: Thing | undefined): Value | undefined {
  switch (owner?.kind) {
    case 'ball':
      return ballMeasure(context, owner, 'radius');
    case 'solid':
      return 'centre' in owner.spec && owner.spec.kind !== 'coneFrustum'
        ? solidMeasure(context, owner.spec, 'radius')
        : undefined;
    case 'net':
      return owner.spec.kind === 'cone' ? solidMeasure(context, owner.spec, 'slantHeight') : undefined;
    case 'circle': {
      const { of, centre, plane, radius } = owner;
      if (of) return solidMeasure(context, of, of.kind === 'coneFrustum' && of.top === centre ? 'topRadius' : 'radius');
      return plane && value(radius ?? lengthOf(centre, plane[0]), 1);
    }
    default:
      return undefined;
  }
}

export const twice = ({ term, power, working }: Value): Value => value(times('2', term), power, working);
