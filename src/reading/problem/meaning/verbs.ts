/** What each verb says of the things on its two sides. */
import { equal, lengthOf } from '../../../geometry/conditions/terms';
import type { SolidMeasure } from '../../../geometry/conditions/types';
import { around } from '../../../geometry/space/polygon';
import type { Predicate, Verb } from '../grammar/syntax';
import { angleOf } from './angles';
import { flatOf } from './circles';
import type { Context } from './Context';
import { equate, equateInTurn, order } from './equations';
import { arrive, copyTurned } from './folds';
import { bisectAngle } from './lines';
import { nameOf } from './names';
import { type Couple, couples, lieNear, lieOn, matchLengths, meet, relate } from './positions';
import { solidMeasure } from './sizes';
import { endsOf, exactly, idOf, need, only, point, segment, spread, type Thing, unreadable } from './things';
import { operate } from './values';

export interface Sentence extends Pick<Predicate, 'manner' | 'at'> {
  subjects: readonly Thing[];
  objects: Thing[];
  amount: Thing[];
}

type Action = (context: Context, sentence: Sentence) => void;

function pairsIn({ subjects, objects, manner }: Sentence): Couple[] {
  // PA和AB、AD都垂直 says nothing of AB and AD.
  need(objects.length > 0 || subjects.length === 2 || spread(subjects).length === 2 || manner === 'mutually');
  return couples(subjects, objects, manner === 'inTurn');
}

const eachPair =
  (say: (context: Context, pair: Couple) => void): Action =>
  (context, sentence) => {
    for (const pair of pairsIn(sentence)) say(context, pair);
  };

/** E,F在AB,CD上 is said in turn even without 分别. */
const inTurn =
  (action: Action): Action =>
  (context, sentence) =>
    action(context, { ...sentence, manner: 'inTurn' });

const position =
  (kind: 'perpendicular' | 'parallel'): Action =>
  (context, sentence) => {
    const pairs = pairsIn(sentence);
    for (const pair of pairs) relate(context, kind, pair);
    if (sentence.at) meet(context, pairs, sentence.at);
  };

const aligned =
  (kind: 'coplanar' | 'collinear'): Action =>
  (context, { subjects, objects }) => {
    const of = [...new Set([...subjects, ...objects].flatMap((thing) => flatOf(context, thing)))];
    need(of.length >= 3);
    context.add({ kind, of });
  };

const sided =
  (kind: 'sameSide' | 'oppositeSides'): Action =>
  (context, { subjects, objects }) => {
    need(subjects.length === 2);
    context.add({ kind, points: [idOf(subjects[0]), idOf(subjects[1])], of: flatOf(context, only(objects)) });
  };

const sameIn = (...names: SolidMeasure[]) =>
  eachPair((context, pair) => {
    const specs = pair.map((solid) =>
      solid.kind === 'solid' && solid.spec.kind !== 'sphere' ? solid.spec : unreadable(),
    );
    for (const name of names) context.add(equal(...specs.map((spec) => solidMeasure(context, spec, name).term)));
  });

function exceed(context: Context, sides: Thing[], [amount]: Thing[]): void {
  // 多1/4 means a quarter more.
  need(amount.kind !== 'value' || amount.power > 0 || !amount.constant?.isRational() || amount.constant.isInteger());
  equate(context, [...operate(context, '-', sides), amount]);
}

/** The verbs that need no more than things. The others need the words, and are in relations.ts. */
export const VERBS: Record<Exclude<Verb, 'be' | 'tangent'>, Action> = {
  '=': (context, { subjects, objects }) => equateInTurn(context, subjects, objects),
  same: (context, { subjects, objects }) => {
    need(subjects.length + objects.length > 1 || subjects[0].kind === 'all');
    equate(context, [...subjects, ...objects]);
  },
  '<': eachPair((context, [a, b]) => order(context, 'less', [a, b])),
  '≤': eachPair((context, [a, b]) => order(context, 'atMost', [a, b])),
  '>': eachPair((context, [a, b]) => order(context, 'less', [b, a])),
  '≥': eachPair((context, [a, b]) => order(context, 'atMost', [b, a])),
  between: (context, { subjects, objects: [low, high] }) => order(context, 'atMost', [low, only(subjects), high]),
  strictlyBetween: (context, { subjects, objects: [low, high] }) => order(context, 'less', [low, only(subjects), high]),
  differ: (context, { subjects, amount }) =>
    equate(context, [...operate(context, 'abs', operate(context, '-', [...subjects])), ...amount]),
  exceed: (context, { subjects, objects, amount }) => exceed(context, [...subjects, ...objects], amount),
  fallShort: (context, { subjects, objects, amount }) => exceed(context, [...objects, ...subjects], amount),

  perpendicular: position('perpendicular'),
  bisectAtRightAngles: eachPair((context, pair) => {
    const [line, halved] = pair.map(endsOf);
    context.add({ kind: 'coplanar', of: [...line, ...halved] });
    for (const id of line) context.add(equal(...halved.map((end) => lengthOf(id, end))));
  }),
  parallel: position('parallel'),
  parallelAndEqual: eachPair((context, pair) => {
    relate(context, 'parallel', pair);
    matchLengths(context, pair);
  }),
  on: inTurn(eachPair((context, pair) => lieOn(context, 'on', pair))),
  in: inTurn(eachPair((context, pair) => lieOn(context, 'in', pair))),
  off: inTurn(eachPair((context, pair) => lieOn(context, 'off', pair))),
  near: inTurn(eachPair(lieNear)),
  through: eachPair((context, [host, thing]) =>
    lieOn(context, 'on', [thing, host.kind === 'line' ? { ...host, extent: 'line' } : host]),
  ),
  inscribed: eachPair((context, [polygon, circle]) => {
    need(polygon.kind === 'plane');
    for (const id of polygon.points) lieOn(context, 'on', [point(id), circle]);
  }),
  coplanar: aligned('coplanar'),
  collinear: aligned('collinear'),
  skew: eachPair((context, pair) => {
    const [first, second] = pair.map((thing) => flatOf(context, thing));
    const others = second.filter((id) => !first.includes(id));
    const of = first.length === 2 ? [...first, others[0]] : first;
    need(first.length === 2 ? second.length === 2 && others.length === 2 : others.length === second.length - 2);
    context.add({ kind: 'on', point: others.at(-1) ?? unreadable(), place: 'off', of });
  }),
  sameSide: sided('sameSide'),
  oppositeSides: sided('oppositeSides'),
  meet: inTurn((context, sentence) => meet(context, pairsIn(sentence), sentence.at ?? unreadable())),
  bisect: eachPair((context, [line, whole]) => bisectAngle(context, endsOf(line), whole)),
  makeAngle: (context, sentence) =>
    equate(context, [...pairsIn(sentence).map(([a, b]) => angleOf(context, a, b)), ...sentence.amount]),

  congruent: eachPair((context, pair) => {
    const [own, other] = pair.map((triangle) => around(exactly(3, nameOf(triangle))).map(segment));
    for (const sides of couples(own, other, true)) matchLengths(context, sides);
  }),
  sameBase: sameIn('baseArea'),
  sameHeight: sameIn('height'),
  sameBaseAndHeight: sameIn('baseArea', 'height'),
  turned: (context, { subjects, amount }) => copyTurned(context, only(subjects), only(amount)),
  arrive: (context, { subjects, objects }) => {
    // Points that are only said to meet take the letter that is new, or else the first.
    const target = subjects.find((subject) => !context.knows(idOf(subject))) ?? subjects[0];
    for (const [from, to] of couples(subjects, objects.length > 0 ? objects : [target], true)) {
      if (from !== to) arrive(context, idOf(from), idOf(to));
    }
  },
};
