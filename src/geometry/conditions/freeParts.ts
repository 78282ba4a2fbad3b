/** Says what the conditions leave open, in the quantities that a problem would give. */
import { type Phrase, phrase, seriesOf } from '../../notation/phrase';
import type { Names, PointId } from '../model/types';
import { around } from '../space/polygon';
import type { Node } from './algebra/Graph';
import { dotOf, Span } from './algebra/Span';
import { isHelper } from './mentions';
import { trueMotions } from './search/neighbours';
import { isRound } from './solids';
import { Demands } from './system/Demands';
import { turnOf } from './system/folds';
import { formulaOf } from './system/quantities';
import { isSame, type System, type Values } from './system/System';
import { lengthOf } from './terms';
import { lettersOf, termPhrase } from './termWording';
import type { SolidMeasure, Term } from './types';

/** No more free parts than this are named. */
const MOST_NAMED = 4;
const MOST_PAIRS = 60;
const INDEPENDENT = 1e-4;

const measure = (name: SolidMeasure): Term => ({ kind: 'measure', name });

/** The sizes that a problem would most likely give, in that order. The first is the one that sets the scale. */
export function sizesOf({ sketch, ids }: System): Term[] {
  const { body } = sketch;
  const laid = [...sketch.points.keys()].filter((id) => ids.includes(id));
  const pairs = laid.flatMap((to, i) => laid.slice(0, i).map((from) => lengthOf(from, to))).slice(0, MOST_PAIRS);
  if (!body || body.kind === 'polyhedron') return pairs;
  if (body.kind === 'sphere') return [...pairs.slice(0, 1), measure('radius'), ...pairs];
  if (isRound(body)) return [measure('radius'), measure('topRadius'), measure('height'), ...pairs];
  const { base } = body;
  const sides = around(base);
  const angles = sides.map(([a, b], i): Term => ({ kind: 'angle', of: [a, b, sides[(i + 1) % base.length][1]] }));
  const rising = base.map((id, i) => (body.kind === 'pyramid' ? lengthOf(body.apex, id) : lengthOf(id, body.top[i])));
  const top = body.kind === 'pyramid' ? [] : [lengthOf(body.top[0], body.top[1])];
  const leans =
    body.kind === 'pyramid'
      ? []
      : [1, base.length - 1].map((i): Term => ({ kind: 'angle', of: [body.top[0], base[0], base[i]] }));
  return [
    pairs[0],
    ...sides.map(([a, b]) => (b === base[0] ? lengthOf(b, a) : lengthOf(a, b))),
    ...angles,
    ...top,
    ...rising.slice(0, 1),
    measure('height'),
    ...leans,
    ...rising,
    ...pairs,
  ];
}

/** The quantities that would fix a figure that can still move, or null if only its size is open. */
export function freeParts(system: System, at: Values, neighbour: Values, names: Names): Phrase | null {
  const { sketch } = system;
  const demands = new Demands(sketch);
  const ofTerm = (term: Term) => ({ node: formulaOf(demands, term), name: () => termPhrase(term, names) });
  const place = (id: PointId) => phrase('conditions.placeOf', { point: lettersOf([id], names) });
  const [scale, ...sizes] = sizesOf(system).map(ofTerm);
  const candidates: { node: Node; name(): Phrase; point?: PointId }[] = [
    scale,
    ...system.unknowns.flatMap((unknown) => {
      const { point, kind } = unknown;
      return point && kind === 'number' && !isHelper(point)
        ? { node: sketch.unknown(unknown), name: () => place(point), point }
        : [];
    }),
    ...sketch.conditions.flatMap((each) =>
      each.kind === 'fold' ? { node: turnOf(sketch, each).cos, name: () => phrase('conditions.foldAngle') } : [],
    ),
    ...sizes,
    ...[...sketch.letters.keys()].map((name) => ofTerm({ kind: 'letter', name })),
    ...system.unknowns.flatMap((unknown) => {
      const { point } = unknown;
      return point ? { node: sketch.unknown(unknown), name: () => place(point), point } : [];
    }),
  ];

  const [motions, reaches] = [trueMotions(system, at), system.reachesAt(at)];
  const program = system.programOf(candidates.map(({ node }) => node));
  const [moved, values] = [program.run(neighbour), program.run(at)];
  const span = new Span(motions.length);
  const free = candidates.filter((_, i) => {
    if (span.isFull || span.basis.length > 2 * MOST_NAMED + 1 || isSame(values[i], moved[i])) return false;
    const slopes = system.slopesOf(program, i, reaches);
    return span.add(
      motions.map((motion) => dotOf(motion, slopes)),
      INDEPENDENT * Math.sqrt(dotOf(slopes, slopes)),
    );
  });
  const parts = free
    .filter(({ point }, i) => !point || free.findIndex((other) => other.point === point) === i)
    .slice(system.isScalable(at) ? 1 : 0);
  if (parts.length === 0) return null;
  const list = seriesOf(parts.slice(0, MOST_NAMED).map(({ name }) => name()));
  return phrase(parts.length > MOST_NAMED ? 'conditions.stillFreeAndMore' : 'conditions.stillFree', { list });
}
