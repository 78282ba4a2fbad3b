/** Where the solver sets out from. */
import { dotOf } from '../algebra/Span';
import type { Unknown } from '../system/Sketch';
import { chance, type Sample, type System, type Values } from '../system/System';
import type { Seed } from '../types';

const entryOf = <Value>(record: Record<string, Value>, key = ''): Value | undefined =>
  Object.hasOwn(record, key) ? record[key] : undefined;

function seeded({ name, point, axis, along, count }: Unknown, { points, unknowns }: Seed): number | undefined {
  const place = entryOf(points, point);
  if (axis !== undefined) return place?.[axis];
  const [from, to] = (along ?? []).map((id) => entryOf(points, id));
  if (place && from && to) {
    const [side, offset] = [to, place].map((end) => end.map((each, i) => each - from[i]));
    return dotOf(side, offset) / dotOf(side, side);
  }
  const value = entryOf(unknowns, name);
  return count && value ? Math.abs(Math.round(value)) % count : value;
}

export function seedOf({ ids, unknowns }: System, { at, places }: Sample): Seed {
  // Adding zero turns −0, which JSON cannot hold, into 0.
  const placeOf = (i: number): Seed['points'][string] => [
    places[3 * i] + 0,
    places[3 * i + 1] + 0,
    places[3 * i + 2] + 0,
  ];
  const others = unknowns.flatMap(({ name, axis, along }, i) =>
    axis === undefined && !along ? [[name, at[i] + 0]] : [],
  );
  return { points: Object.fromEntries(ids.map((id, i) => [id, placeOf(i)])), unknowns: Object.fromEntries(others) };
}

/** The seed's figure, with the textbook's place for whatever it lacks. */
export function startFrom(system: System, seed?: Seed): { at: Values; isWhole: boolean } {
  const read = system.unknowns.map((unknown) => {
    const value = seed && seeded(unknown, seed);
    return value !== undefined && Number.isFinite(value) && (value > 0 || !unknown.positive) ? value : undefined;
  });
  const guesses = system.sized(system.unknowns.map(({ guess }) => guess));
  const others = system.scaled(guesses, (read[0] ?? guesses[0]) / guesses[0]);
  return { at: system.sized(read.map((value, i) => value ?? others[i])), isWhole: !read.includes(undefined) };
}

const ALREADY_MET = 1e-9;
/** In a figure e times as large, the logarithm of a length has grown by 1, and that of a ratio of lengths not at all. */
const GROWS = 0.5;

/** The same figure at the size that suits the given lengths best. With `unlessMet` it stays if one is already right. */
export function resized(system: System, at: Values, unlessMet = false): Values {
  const [here, larger] = [at, system.scaled(at, Math.E)].map((each) => system.residuals.run(each));
  let [pull, weight] = [0, 0];
  for (let i = 0; i < here.length; i++) {
    const growth = larger[i] - here[i];
    if (!system.open[i].isRatio || !(Math.abs(growth) > GROWS)) continue;
    if (unlessMet && Math.abs(here[i]) < ALREADY_MET) return at;
    pull -= here[i] * growth;
    weight += growth * growth;
  }
  return weight > 0 && Number.isFinite(pull) ? system.scaled(at, Math.exp(pull / weight)) : at;
}

/** How many ways there are to read all the shapes together. */
export const readingCount = ({ unknowns }: System): number =>
  unknowns.reduce((product, { count = 1 }) => product * count, 1);

/** The values under a later reading of the shapes. */
export function reread({ unknowns }: System, at: Values, later: number): Values {
  let rest = later;
  return at.map((value, i) => {
    const { count } = unknowns[i];
    if (!count) return value;
    const choice = (value + rest) % count;
    rest = Math.floor(rest / count);
    return choice;
  });
}

/** Every length moved by up to `spread` units. */
export function shaken(system: System, at: Values, spread: number, key: number): Values {
  return system.sized(
    at.map((value, i) => {
      const unknown = system.unknowns[i];
      if (unknown.kind !== 'length') return value;
      const push = spread * (2 * chance(key, i) - 1);
      return unknown.positive ? value * Math.exp(push) : value + push * at[0];
    }),
  );
}

/** The first two draws lie near the ends of a range, which finds both roots of a quadratic. */
const ENDS = [0.04, 0.96];
/** Letters are looked for between e⁻³ and e³ times their value, and now and then below zero. */
const LETTERS = { spread: 3, negative: 0.2 };

/** Every share and letter drawn afresh. */
function redrawn({ unknowns }: System, at: Values, key: number): Values {
  return at.map((value, i) => {
    const { kind, range } = unknowns[i];
    if (!range && kind !== 'letter') return value;
    const draw = ENDS[key] ?? chance(key, i);
    if (range) return range[0] + draw * (range[1] - range[0]);
    const sign = key >= ENDS.length && chance(i, key) < LETTERS.negative ? -1 : 1;
    return sign * (Math.abs(value) || 1) * Math.exp(LETTERS.spread * (2 * draw - 1));
  });
}

/** Where lengths are drawn from, in units. Those that are positive are drawn evenly in their logarithm. */
const DRAWN = { lowest: -1.5, highest: 2.5, shortest: 0.1 };
const SHAKE = 0.7;
const STRETCH = 50;

/** Some lengths drawn afresh, with no regard to where they were: a low apex beyond the base is as likely as any. */
function thrown(system: System, at: Values, key: number, isThrown: (unknown: Unknown) => boolean): Values {
  const { lowest, highest, shortest } = DRAWN;
  return system.sized(
    at.map((value, i) => {
      const unknown = system.unknowns[i];
      if (unknown.kind !== 'length' || !isThrown(unknown)) return value;
      const draw = chance(key, i);
      return at[0] * (unknown.positive ? shortest * (highest / shortest) ** draw : lowest + (highest - lowest) * draw);
    }),
  );
}

/** A flat or a slender figure: each positive length in turn, the last first, made far shorter and then far longer. */
function stretched(system: System, at: Values, turn: number): Values {
  const lengths = system.unknowns.flatMap(({ kind, positive }, i) => (kind === 'length' && positive ? i : []));
  const chosen = lengths.at(-1 - ((turn >> 1) % lengths.length));
  return system.sized(at.map((value, i) => (i === chosen ? at[0] * STRETCH ** (turn % 2 ? 1 : -1) : value)));
}

/** One of an endless row of starts that are to lead to other figures than the one at `at`. */
export function scattered(system: System, at: Values, round: number): Values {
  const hasNumbers = system.unknowns.some(({ kind }) => kind === 'number' || kind === 'letter');
  const drawn = redrawn(system, at, round);
  if (round < ENDS.length && hasNumbers) return drawn;
  if (round % 8 === 0) return shaken(system, drawn, SHAKE, round);
  if (round % 8 === 4) return stretched(system, drawn, round >> 3);
  if (round % 2 === 0) return thrown(system, drawn, round, () => true);
  // One point at a time, and most often the last, since nothing hangs on that one.
  const points = [...new Set(system.unknowns.filter(({ kind }) => kind === 'length').map(({ point }) => point))];
  const chosen = round % 4 === 1 ? points.at(-1) : points.at(-1 - ((round >> 2) % points.length));
  return thrown(system, drawn, round, ({ point }) => point === chosen);
}
