/** The nouns for lengths, areas and volumes. */
import type { SolidMeasure, Term } from '../../../geometry/conditions/types';
import type { MeasureNoun } from '../grammar/syntax';
import { ANGLE_NOUNS } from './angles';
import { angleOfArc } from './circles';
import type { Context } from './Context';
import { boxIn, sideOfNet } from './edges';
import { FACE_NOUNS } from './faces';
import { type Meaning, ofEach } from './names';
import { ballMeasure, piOf, radiusOf, solidMeasure } from './sizes';
import { all, need, only, sameSet, samples, spread, type Thing, times, unreadable, type Value, value } from './things';
import { asValue, operate } from './values';

/** A measure of each owner, and of each of 所有棱. */
function measure(of: (context: Context, owner: Thing) => Thing | undefined): Meaning {
  return ofEach((context, owner) => {
    if (owner?.kind !== 'all') return owner && of(context, owner);
    const things = samples([owner]).map((thing) => of(context, thing) ?? unreadable());
    return all(things, owner.total);
  });
}

/** Whether 其面积 can only mean the last polygon that was a topic, and no other that was mentioned since. */
function isClearTopic({ said: { described, polygons, topics, vessel } }: Context): boolean {
  const topic = topics.find((each) => each.kind === 'plane');
  const last = polygons.at(-1);
  return (
    described !== undefined ||
    (!vessel && topics[0]?.kind !== 'solid' && (!topic || !last || sameSet(topic.points, last)))
  );
}

function ofPolygon(kind: 'area' | 'perimeter', { points, bounded, cuts }: Extract<Thing, { kind: 'plane' }>): Thing {
  if (cuts) return { kind: 'ofSection', measure: kind, through: points.slice(0, 3) };
  need(bounded);
  if (kind === 'perimeter') return value({ kind, of: points }, 1);
  return value(
    { kind, of: points },
    2,
    points.length === 3 ? { tool: 'measure', kind, picks: [...points] } : undefined,
  );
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
  (context, node, given) => {
    const { topics, described, compared, measured, questions, conditions } = context.said;
    // 求它的体积和表面积 goes on about one body.
    const goesOn =
      measured?.span === context.span ||
      (measured?.span === questions.at(-1)?.span && measured?.conditions === conditions.length);
    const owners = given.length === 0 && !described && !compared && measured && goesOn ? [measured.body] : given;
    const [first, ...others] = topics.filter(({ kind }) => kind === 'solid' || kind === 'ball' || kind === 'remainder');
    need(
      owners.length > 0 ||
        described ||
        compared ||
        others.every(({ kind }) => kind === 'ball' && first.kind === 'solid'),
    );
    return measure((_, body) => {
      const size = ofBody(context, body, name);
      if (size && !described)
        context.said.measured = { body, span: context.span, conditions: context.said.conditions.length };
      return size;
    })(context, node, owners);
  };

const length = measure((context, owner) => {
  if (owner.kind === 'net') return sideOfNet(context, owner.spec, 'longer');
  need(owner.kind !== 'section');
  if (owner.kind === 'vector') return only(operate(context, 'abs', [owner]));
  if (owner.kind === 'line' || (owner.kind === 'value' && owner.power === 1)) return asValue(context, owner);
  if (owner.kind === 'arc') {
    const { term: radius } = radiusOf(context, owner.circle) ?? unreadable();
    return value(
      times(piOf(context), radius, { kind: 'quotient', of: [angleOfArc(context, owner.ends, owner.circle), '180'] }),
      1,
    );
  }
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
    if (owner.kind === 'plane') return ofPolygon('perimeter', context.speakOf(owner));
    need(owner.kind !== 'net');
    if (owner.kind === 'section') {
      const halves = (['radius', 'topRadius', 'slantHeight'] as const).filter(
        (name) => name !== 'topRadius' || owner.spec.kind !== 'cone',
      );
      return value(
        times('2', { kind: 'sum', of: halves.map((name) => solidMeasure(context, owner.spec, name).term) }),
        1,
      );
    }
    const radius = owner.kind === 'circle' && !owner.isHalf && radiusOf(context, owner);
    return radius ? value(times('2', piOf(context), radius.term), 1, radius.working) : undefined;
  }),
  area: (context, node, owners) => {
    need(owners.length > 0 || isClearTopic(context));
    const [faces] = owners;
    const [words] = node.of;
    if (owners.length === 1 && words?.kind === 'nominal' && words.article === 'every') {
      // Only their sum has a meaning.
      const sum = (term: Term): Thing[] => [{ kind: 'areas', total: value(term, 2) }];
      if (faces.kind === 'surface' && !context.said.vessel)
        return sum(solidMeasure(context, faces.spec, 'surfaceArea').term);
      if (faces.kind === 'all')
        return sum({
          kind: 'sum',
          of: MEASURE_NOUNS.area(context, { ...node, of: [] }, faces.things).map((each) => asValue(context, each).term),
        });
    }
    // 侧面的面积 may be that of one face or of all.
    need(owners.every(({ kind }) => kind !== 'all' && kind !== 'surface'));
    return measure((_, owner) => {
      if (owner.kind === 'plane') return ofPolygon('area', context.speakOf(owner));
      if (owner.kind === 'side' || owner.kind === 'net') return solidMeasure(context, owner.spec, 'lateralArea');
      if (owner.kind === 'section') return solidMeasure(context, owner.spec, 'axialArea');
      const radius = owner.kind === 'circle' && !owner.isHalf && radiusOf(context, owner);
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
      ? MEASURE_NOUNS.area(
          context,
          { ...node, quantity: undefined },
          FACE_NOUNS.bases(context, { ...node, noun: 'base' }, owners),
        )
      : ofSolid('baseArea')(context, node, owners),
  sectorAngle: measure((context, owner) =>
    owner.kind === 'net' ? solidMeasure(context, owner.spec, 'sectorAngleDeg') : undefined,
  ),
  apexAngle: measure((context, owner) =>
    (owner.kind === 'section' || owner.kind === 'solid') && owner.spec.kind === 'cone'
      ? solidMeasure(context, owner.spec, 'apexAngleDeg')
      : undefined,
  ),
  baseAngle: measure((context, owner) =>
    owner.kind === 'section' && owner.spec.kind === 'cone'
      ? solidMeasure(context, owner.spec, 'slantAngleDeg')
      : unreadable(),
  ),
  ...ANGLE_NOUNS,
  size: (context, _, owners) => owners.map((owner) => (owner.kind === 'all' ? owner : asValue(context, owner))),
};
