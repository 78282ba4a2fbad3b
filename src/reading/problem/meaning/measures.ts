/** The nouns for lengths, areas, volumes, angles and distances. */
import type { Flat, SolidMeasure, Term } from '../../../geometry/conditions/types';
import type { PointId } from '../../../geometry/model/types';
import { around } from '../../../geometry/space/polygon';
import type { MeasureNoun } from '../grammar/syntax';
import type { Measured, Working } from '../types';
import { flatOf } from './circles';
import type { Context } from './Context';
import { basesOf, FACE_NOUNS, isBase } from './faces';
import { boxIn } from './edges';
import { hasFold } from './folds';
import { type Meaning, ofEach } from './names';
import { ballMeasure, piOf, radiusOf, solidMeasure } from './sizes';
import {
  all,
  angle,
  exactly,
  lettersOf,
  need,
  only,
  polygon,
  sameSet,
  samples,
  spread,
  type Thing,
  times,
  unreadable,
  type Value,
  value,
} from './things';
import { asValue, operate } from './values';

/** A measure of each owner, and of each of 所有棱. */
function measure(of: (context: Context, owner: Thing) => Thing | undefined): Meaning {
  return ofEach((context, owner) => {
    if (owner?.kind !== 'all') return owner && of(context, owner);
    const things = samples([owner]).map((thing) => of(context, thing) ?? unreadable());
    return all(things, owner.total);
  });
}

/** A plane is picked by three of its points. */
const working = (kind: Measured, flats: Flat[]): Working => ({
  tool: 'measure',
  kind,
  picks: flats.flatMap((flat) => flat.slice(0, 3)),
});

const rankOf = (flat: Flat) => Math.min(flat.length, 3) - 1;
const inRank = (a: Flat, b: Flat): [Flat, Flat] => (rankOf(a) <= rankOf(b) ? [a, b] : [b, a]);

/** By the ranks of a point, a line or a plane, the lower first. */
const DISTANCES: Measured[][] = [
  ['length', 'pointLineDistance', 'pointPlaneDistance'],
  ['lineLineDistance', 'linePlaneDistance'],
  ['planePlaneDistance'],
];
const ANGLES: Measured[] = ['lineLineAngle', 'linePlaneAngle', 'planePlaneAngle'];

const complement = (whole: string, { term, working: where }: Value) =>
  angle({ kind: 'difference', of: [whole, term] }, where);

/** The angle that an unlettered generatrix, slant height or height makes. */
function angleOfUnlettered(context: Context, { is, of: spec }: NonNullable<Value['line']>, other: Thing): Value {
  const [base] = basesOf(spec);
  if (is === 'height') return complement('90', angleOf(context, other, base));
  if (other.kind === 'value')
    return other.line?.is === 'height'
      ? complement('90', angleOfUnlettered(context, { is, of: spec }, base))
      : unreadable();
  if (other.kind === 'circle') return solidMeasure(context, spec, 'slantAngleDeg');
  need(spec.kind === 'pyramid' && other.kind === 'plane' && other.points.every((id) => spec.base.includes(id)));
  return angleOf(context, polygon([spec.apex, ...spec.base.slice(0, 2)]), other);
}

export function angleOf(context: Context, a: Thing, b: Thing): Value {
  if (a.kind === 'vector' && b.kind === 'vector') return angle({ kind: 'vectorAngle', of: [a.sum, b.sum] });
  if (a.kind === 'value') return angleOfUnlettered(context, a.line ?? unreadable(), b);
  if (b.kind === 'value') return angleOf(context, b, a);
  const of = inRank(flatOf(context, a), flatOf(context, b));
  need(of[0].length > 1);
  return angle({ kind: 'angleBetween', of }, working(ANGLES[rankOf(of[0]) + rankOf(of[1]) - 2], of));
}

/** A measure between two things, or between each two of the three edges at a corner. */
function between(of: (context: Context, a: Thing, b: Thing) => Value): Meaning {
  return (context, _, given) => {
    const { subject, owners: earlier } = context.said;
    const owners =
      given.length === 0 && subject[0]?.kind === 'value' ? earlier : given.length < 2 ? [...subject, ...given] : given;
    need(owners.length >= 2);
    if (owners.length === 2) {
      // Edges or faces that are alike lie alike only to the base and the height.
      const isAxial =
        owners.some((owner) => owner.kind === 'value' || isBase(context, owner)) &&
        !owners.some((owner) => 'total' in owner && owner.total);
      const each = isAxial ? samples : spread;
      const values = each([owners[0]]).flatMap((a) => each([owners[1]]).map((b) => of(context, a, b)));
      return values.length === 1 ? values : [all(values)];
    }
    need(owners.length === 3 && owners.every(({ kind }) => kind === 'vector'));
    return [all(around(owners).map(([a, b]) => of(context, a, b)))];
  };
}

/** Without letters, 顶点 is the apex here. */
const single = (thing: Thing) => (thing.kind === 'all' && thing.of && 'apex' in thing.of ? thing.things[0] : thing);

const distance = between((context, a, b) => {
  const of = inRank(flatOf(context, a), flatOf(context, b));
  const kind = DISTANCES[rankOf(of[0])][rankOf(of[1]) - rankOf(of[0])];
  const term: Term = kind === 'length' ? { kind, of: [of[0][0], of[1][0]] } : { kind: 'distance', of };
  return value(term, 1, working(kind, of));
});

/** ∠ABC, or ∠B of the polygon that is being spoken of. */
const planeAngle: Meaning = (context, { names }) => {
  // After a fold, 其中 may still be speaking of the plane figure.
  need(!hasFold(context) || !context.survey.text.includes(`其中∠${names[0]}`));
  let ids = lettersOf(only(names));
  if (ids.length === 1) {
    const corners = context.said.topics.flatMap((topic) =>
      topic.kind === 'plane' && topic.points.includes(ids[0]) ? [topic.points] : [],
    );
    const points = corners[0] ?? unreadable();
    const at = points.indexOf(ids[0]);
    ids = [points[(at + points.length - 1) % points.length], ids[0], points[(at + 1) % points.length]];
  }
  const [a, b, c] = exactly(3, ids.join(''));
  context.mention([b, a]);
  context.mention([b, c]);
  return [angle({ kind: 'angle', of: [a, b, c] })];
};

export const dihedralAt = (...of: [PointId, PointId, PointId, PointId]): Value =>
  angle({ kind: 'dihedral', of }, { tool: 'measure', kind: 'dihedralAngle', picks: of });

/** Two faces on one edge make a dihedral angle that may be obtuse. Two whole planes make one that is not. */
function dihedralBetween(context: Context, first: Thing, second: Thing): Value {
  if (first.kind !== 'plane' || second.kind !== 'plane' || !first.bounded || !second.bounded)
    return angleOf(context, first, second);
  const edge = around(first.points).find((side) => around(second.points).some((other) => sameSet(side, other)));
  // 面 is also short for 平面, but between opposite 侧面 the angle inside the solid may be meant.
  if (!edge) return first.isFace && second.isFace ? unreadable() : angleOf(context, first, second);
  const [p, q] = [first, second].map(({ points }) => points.find((id) => !edge.includes(id)) ?? unreadable());
  return dihedralAt(p, ...edge, q);
}

const dihedral: Meaning = (context, { names, form }) => {
  const [p, a, b, q] = exactly(4, only(names));
  const size = dihedralAt(p, a, b, q);
  const { term } = size;
  context.mention([p, a, b]);
  context.mention([a, b, q]);
  if (form)
    context.add({ kind: form === 'right' ? 'equal' : 'less', of: form === 'obtuse' ? ['90', term] : [term, '90'] });
  return [size];
};

function ofPolygon(kind: 'area' | 'perimeter', { points, bounded, cuts }: Extract<Thing, { kind: 'plane' }>): Thing {
  if (cuts) return { kind: 'ofSection', measure: kind, through: points.slice(0, 3) };
  need(bounded);
  if (kind === 'perimeter') return value({ kind, of: points }, 1);
  return value({ kind, of: points }, 2, points.length === 3 ? working(kind, [points]) : undefined);
}

const ofSolid = (name: SolidMeasure) =>
  measure((context, owner) =>
    owner.kind === 'solid' && owner.spec.kind !== 'sphere' ? solidMeasure(context, owner.spec, name) : undefined,
  );

function ofBody(context: Context, owner: Thing, name: 'volume' | 'surfaceArea'): Value | undefined {
  if (owner.kind === 'ball') return ballMeasure(context, owner, name);
  need(name === 'volume' || (!context.said.vessel && owner.kind !== 'remainder'));
  if (owner.kind === 'remainder') {
    const [whole, part] = [owner.whole, owner.part].map((spec) => solidMeasure(context, spec, name).term);
    return value({ kind: 'difference', of: [whole, part] }, 3);
  }
  return owner.kind === 'solid' ? solidMeasure(context, owner.spec, name) : undefined;
}

/** With no owner it is read only where there is no doubt which of the bodies is meant. */
const bodyMeasure =
  (name: 'volume' | 'surfaceArea'): Meaning =>
  (context, node, owners) => {
    const { topics, described } = context.said;
    const [first, ...others] = topics.filter(({ kind }) => kind === 'solid' || kind === 'ball' || kind === 'remainder');
    need(owners.length > 0 || described || others.every(({ kind }) => kind === 'ball' && first.kind === 'solid'));
    return measure((_, owner) => ofBody(context, owner, name))(context, node, owners);
  };

const length = measure((context, owner) => {
  need(owner.kind !== 'net' && owner.kind !== 'section');
  if (owner.kind === 'vector') return only(operate(context, 'abs', [owner]));
  if (owner.kind === 'line' || (owner.kind === 'value' && owner.power === 1)) return asValue(context, owner);
  if (owner.kind === 'solid' && owner.spec.kind === 'cylinder') return solidMeasure(context, owner.spec, 'height');
  const box = boxIn(owner);
  return box?.form === 'box'
    ? asValue(context, { kind: 'line', ends: [box.base[0], box.base[1]], extent: 'segment' })
    : undefined;
});

export const MEASURE_NOUNS: Record<MeasureNoun, Meaning> = {
  length: (context, node, owners) => {
    const { subject, topics } = context.said;
    const goesOn = owners.length === 0 && !topics.some(boxIn) && spread(subject).every(({ kind }) => kind === 'line');
    return length(context, node, goesOn ? [...subject] : owners);
  },
  perimeter: measure((context, owner) => {
    if (owner.kind === 'plane') return ofPolygon('perimeter', owner);
    need(owner.kind !== 'net' && owner.kind !== 'section');
    const radius = owner.kind === 'circle' && radiusOf(context, owner);
    return radius ? value(times('2', piOf(context), radius.term), 1, radius.working) : undefined;
  }),
  area: (context, node, owners) => {
    // 侧面的面积 may be that of one face or of all.
    need(owners.every(({ kind }) => kind !== 'all' && kind !== 'surface'));
    return measure((_, owner) => {
      if (owner.kind === 'plane') return ofPolygon('area', owner);
      if (owner.kind === 'side' || owner.kind === 'net') return solidMeasure(context, owner.spec, 'lateralArea');
      if (owner.kind === 'section') return solidMeasure(context, owner.spec, 'axialArea');
      const radius = owner.kind === 'circle' && radiusOf(context, owner);
      return radius
        ? value(times(piOf(context), { kind: 'square', of: radius.term }), 2, radius.working)
        : owners.length > 0
          ? ofBody(context, owner, 'surfaceArea')
          : undefined;
    })(context, node, owners);
  },
  volume: bodyMeasure('volume'),
  surfaceArea: bodyMeasure('surfaceArea'),
  // 每个侧面积 is that of one face.
  lateralArea: (context, node, owners) => (node.article ? unreadable() : ofSolid('lateralArea')(context, node, owners)),
  baseArea: (context, node, owners) =>
    node.article === 'every'
      ? MEASURE_NOUNS.area(context, node, FACE_NOUNS.bases(context, { ...node, noun: 'base' }, owners))
      : ofSolid('baseArea')(context, node, owners),
  sectorAngle: measure((context, owner) =>
    owner.kind === 'net' ? solidMeasure(context, owner.spec, 'sectorAngleDeg') : undefined,
  ),
  apexAngle: measure((context, owner) =>
    (owner.kind === 'section' || owner.kind === 'solid') && owner.spec.kind === 'cone'
      ? solidMeasure(context, owner.spec, 'apexAngleDeg')
      : undefined,
  ),
  distance: (context, node, owners) => {
    // The nearest point of a segment may be one of its ends.
    need(!node.of.some((owner) => owner.kind === 'nominal' && (owner.noun === 'segment' || owner.noun === 'ray')));
    return distance(context, node, owners.map(single));
  },
  angle: planeAngle,
  angleBetween: between((context, a, b) => ('isFace' in a && 'isFace' in b ? dihedralBetween : angleOf)(context, a, b)),
  dihedralBetween: between(dihedralBetween),
  obtuseBetween: between((context, a, b) => complement('180', angleOf(context, a, b))),
  dihedral,
  size: (context, _, owners) => owners.map((owner) => (owner.kind === 'all' ? owner : asValue(context, owner))),
};
