/** A cone or pyramid that a plane parallel to its base cuts into a frustum and a tip. */
import { equal } from '../../../geometry/conditions/terms';
import type { SolidMeasure, SolidSpec, Term } from '../../../geometry/conditions/types';
import type { Context } from './Context';
import { solidMeasure } from './sizes';
import { introduce } from './knownSolids';
import { need, type Thing, times, unreadable } from './things';

type Pieces = [frustum: SolidSpec, tip: SolidSpec];

function piecesOfPyramid(context: Context, whole: Extract<SolidSpec, { kind: 'pyramid' }>): Pieces {
  const { apex, base, form } = whole;
  const top = base.map((id) => context.helper(id.replace('_', '')[0]));
  const frustum: SolidSpec = { kind: 'frustum', base, top, ...(form && { form: 'regular' }) };
  introduce(context, frustum);
  top.forEach((point, i) => context.add({ kind: 'on', point, place: 'segment', of: [apex, base[i]] }));
  return [frustum, { ...whole, base: top }];
}

/** A round solid owns its centres, so the pieces stand apart from the cone and share only its sizes. */
function piecesOfCone(context: Context, whole: SolidSpec): Pieces {
  const [centre, top, tipCentre, apex] = [...'MNKT'].map((letter) => context.helper(letter));
  const frustum: SolidSpec = { kind: 'coneFrustum', centre, top };
  const tip: SolidSpec = { kind: 'cone', apex, centre: tipCentre };
  const size = (spec: SolidSpec, name: SolidMeasure): Term => solidMeasure(context, spec, name).term;
  introduce(context, frustum);
  context.add(
    tip,
    equal(size(frustum, 'radius'), size(whole, 'radius')),
    equal(size(frustum, 'topRadius'), size(tip, 'radius')),
    equal({ kind: 'sum', of: [size(frustum, 'height'), size(tip, 'height')] }, size(whole, 'height')),
    equal(times(size(tip, 'radius'), size(whole, 'height')), times(size(whole, 'radius'), size(tip, 'height'))),
  );
  return [frustum, tip];
}

export function truncate(context: Context, cut: Thing): void {
  need(cut.kind === 'solid' && context.solids.length === 1 && !context.said.upturned && !context.said.inner);
  const whole = cut.spec;
  const [frustum, tip] =
    whole.kind === 'pyramid'
      ? piecesOfPyramid(context, whole)
      : whole.kind === 'cone'
        ? piecesOfCone(context, whole)
        : unreadable();
  context.said.pieces = { whole, frustum, tip };
  context.said.isTopicUnclear = true;
}
